<resources>
    <string name="app_name">Workforce Timecard</string>
</resources>
