<resources>
    <string name="app_name">Ebbwell</string>
</resources>
