<?xml version="1.0" encoding="utf-8"?>
<resources>
    <style name="Theme.Hereabouts" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="colorPrimary">@color/primary</item>
        <item name="colorAccent">@color/primary</item>
        <item name="android:windowBackground">@color/background</item>
        <!-- Text fields draw their own background, without the platform's underline and padding. -->
        <item name="editTextBackground">@android:color/transparent</item>
        <item name="android:editTextBackground">@android:color/transparent</item>
    </style>

    <style name="Theme.Hereabouts.Launch" parent="Theme.SplashScreen">
        <item name="windowSplashScreenBackground">@color/background</item>
        <item name="windowSplashScreenAnimatedIcon">@drawable/ic_launch_screen</item>
        <item name="postSplashScreenTheme">@style/Theme.Hereabouts</item>
        <item name="android:windowLightStatusBar">@bool/has_light_background</item>
    </style>
</resources>
