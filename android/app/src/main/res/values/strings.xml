<resources>
    <string name="app_name">RenoKira</string>
</resources>
