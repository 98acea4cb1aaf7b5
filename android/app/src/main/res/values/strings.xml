<resources>
    <string name="app_name">Scoresheet</string>
</resources>
