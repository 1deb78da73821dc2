<?xml version="1.0" encoding="utf-8"?>
<!-- One subtype without a locale: the enabled languages are Nonet's own setting and apply together. -->
<input-method xmlns:android="http://schemas.android.com/apk/res/android"
    android:settingsActivity="app.nonet.keyboard.SettingsActivity"
    android:supportsSwitchingToNextInputMethod="true">
    <subtype android:imeSubtypeMode="keyboard" android:isAsciiCapable="true" />
</input-method>
