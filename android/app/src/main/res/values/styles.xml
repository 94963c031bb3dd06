<resources xmlns:tools="http://schemas.android.com/tools">
    <style name="AppTheme" parent="Theme.EdgeToEdge">
        <item name="colorAccent">@color/app_accent</item>
        <!-- react-native-edge-to-edge reads the first, and React Native the second. -->
        <item name="enforceNavigationBarContrast">false</item>
        <item name="android:enforceNavigationBarContrast" tools:targetApi="29">false</item>
        <!-- Fields draw their own outline, and AppCompat's default drawable can crash a TextInput. -->
        <item name="android:editTextBackground">@android:color/transparent</item>
        <item name="android:windowBackground">@color/app_background</item>
        <item name="android:windowLightStatusBar">false</item>
    </style>

    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:navigationBarColor">@color/app_background</item>
        <item name="android:windowBackground">@drawable/launch_screen</item>
    </style>
</resources>
