<resources>
    <string name="app_name">Valkolakki</string>
</resources>
