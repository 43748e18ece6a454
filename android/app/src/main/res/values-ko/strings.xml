<resources>
    <string name="app_name">한곡</string>
</resources>
