<?xml version="1.0" encoding="utf-8"?>
<resources>
    <style name="AppTheme" parent="Theme.AppCompat.NoActionBar">
        <item name="colorAccent">@color/primary</item>
        <item name="android:windowBackground">@android:color/black</item>
        <!-- A swipe to the right types a word or goes back one screen. It must not finish the activity. -->
        <item name="android:windowSwipeToDismiss">false</item>
    </style>
</resources>
