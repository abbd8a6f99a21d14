<resources>
    <color name="app_background">#F8FAFC</color>
    <color name="app_accent">#4F46E5</color>
</resources>
