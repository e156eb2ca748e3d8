<resources>
    <string name="app_name">Basamak</string>
</resources>
