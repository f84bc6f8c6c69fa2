<resources>
    <string name="app_name">Hisaab</string>
</resources>
