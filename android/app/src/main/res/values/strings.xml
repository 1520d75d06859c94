<resources>
    <string name="app_name">Pennyshelf</string>
</resources>
