<resources>
    <string name="app_name">Takeapart</string>
</resources>
