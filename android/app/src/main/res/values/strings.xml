<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name">Fernday</string>
    <string name="widget_name">Today</string>
    <string name="widget_description">Your moment for today, next to your friends’ moments.</string>
</resources>
