<resources>
    <string name="app_name">Voltagora</string>
</resources>
