<resources>
    <string name="app_name">Glowline</string>
</resources>
