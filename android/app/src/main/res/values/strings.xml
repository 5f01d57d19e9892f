<resources>
    <string name="app_name">Twoply</string>
</resources>
