<resources>
    <string name="app_name">Telepsych</string>
</resources>
