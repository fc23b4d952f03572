<resources>
    <string name="app_name">Findmark</string>
</resources>
