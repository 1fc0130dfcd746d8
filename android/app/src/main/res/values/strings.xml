<resources>
    <string name="app_name">Cinérayon</string>
</resources>
