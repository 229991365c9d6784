<resources>
    <string name="app_name">Kotsulog</string>
</resources>
