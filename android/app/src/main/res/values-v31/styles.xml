<resources>
    <!-- The system splash screen draws the launcher icon over this colour. -->
    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:windowSplashScreenBackground">@color/app_primary</item>
    </style>
</resources>
