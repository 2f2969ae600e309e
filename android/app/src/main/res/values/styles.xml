<?xml version="1.0" encoding="utf-8"?>
<resources>
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <!-- Text fields draw their own border, and AppCompat's underline can crash React Native. -->
        <item name="android:editTextBackground">@android:color/transparent</item>
        <item name="android:windowBackground">@color/background</item>
        <item name="colorAccent">@color/primary</item>
    </style>

    <style name="SplashTheme" parent="Theme.BootSplash">
        <item name="bootSplashBackground">@color/background</item>
        <item name="bootSplashLogo">@drawable/splash_logo</item>
        <item name="postBootSplashTheme">@style/AppTheme</item>
    </style>
</resources>
