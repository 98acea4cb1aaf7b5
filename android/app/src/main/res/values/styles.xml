<resources>
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:windowBackground">@color/background</item>
        <!-- Tints the text cursor, alerts and the date picker. -->
        <item name="colorAccent">@color/link</item>
        <!-- The app draws its own field borders. -->
        <item name="android:editTextBackground">@android:color/transparent</item>
    </style>
</resources>
