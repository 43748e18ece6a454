<resources xmlns:tools="http://schemas.android.com/tools">

    <style name="AppTheme" parent="Theme.AppCompat.NoActionBar">
        <item name="colorAccent">@color/primary</item>
        <item name="android:editTextBackground">@android:color/transparent</item>
        <item name="android:enforceNavigationBarContrast" tools:targetApi="29">false</item>
        <item name="android:navigationBarColor">@color/background</item>
        <item name="android:statusBarColor">@color/background</item>
        <!-- Also the launch screen's color; from Android 12 the system adds the app icon. -->
        <item name="android:windowBackground">@color/background</item>
    </style>

</resources>
