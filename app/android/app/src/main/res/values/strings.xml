<resources>
    <string name="app_name">Treuva</string>
</resources>
