<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="background">#F9FBFA</color>
    <color name="primary">#347F5C</color>
</resources>
