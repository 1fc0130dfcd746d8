<resources>
    <string name="app_name">Cinerayon</string>
</resources>
