<resources>
    <string name="app_name">Hangok</string>
</resources>
