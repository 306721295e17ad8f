<resources>
    <string name="app_name">Pitchwarden</string>
</resources>
