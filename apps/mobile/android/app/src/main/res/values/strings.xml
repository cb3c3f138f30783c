<resources>
    <string name="app_name">Netrota</string>
</resources>
