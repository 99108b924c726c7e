<resources>
    <string name="app_name">Carb Tuner</string>
</resources>
