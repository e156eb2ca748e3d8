<resources>
    <style name="Theme.Basamak" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:editTextBackground">@drawable/edit_text_background</item>
        <item name="android:windowBackground">@color/app_background</item>
        <item name="android:windowLightStatusBar">@bool/is_light_theme</item>
        <!-- Tints the text cursor and the selection handles. -->
        <item name="colorAccent">@color/app_accent</item>
    </style>

    <style name="Theme.Basamak.Launch" parent="Theme.SplashScreen">
        <item name="android:windowLightStatusBar">@bool/is_light_theme</item>
        <item name="postSplashScreenTheme">@style/Theme.Basamak</item>
        <item name="windowSplashScreenAnimatedIcon">@drawable/launch_mark</item>
        <item name="windowSplashScreenBackground">@color/app_background</item>
    </style>
</resources>
