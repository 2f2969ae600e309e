<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="background">#121615</color>
    <color name="primary">#3DAE79</color>
</resources>
