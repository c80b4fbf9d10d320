<resources>
    <string name="app_name">تيليسايك</string>
</resources>
