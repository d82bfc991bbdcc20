<resources>
    <string name="app_name">Instep</string>
</resources>
