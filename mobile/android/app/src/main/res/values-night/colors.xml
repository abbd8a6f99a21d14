<resources>
    <color name="app_background">#0F172A</color>
    <color name="app_accent">#A5B4FC</color>
</resources>
