<resources>
    <string name="app_name">Threefold</string>
</resources>
