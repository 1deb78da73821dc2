<?xml version="1.0" encoding="utf-8"?>
<!-- The drawing of src/components/Logo.tsx, scaled to the 72 dp that a launcher shows. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:pathData="M39,69 V39 L69,69 V39"
        android:strokeColor="#FFFFFF"
        android:strokeLineJoin="round"
        android:strokeWidth="4.3" />
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M34.7,39 a4.3,4.3 0 1,0 8.6,0 a4.3,4.3 0 1,0 -8.6,0 z
            M34.7,54 a4.3,4.3 0 1,0 8.6,0 a4.3,4.3 0 1,0 -8.6,0 z
            M34.7,69 a4.3,4.3 0 1,0 8.6,0 a4.3,4.3 0 1,0 -8.6,0 z
            M49.7,54 a4.3,4.3 0 1,0 8.6,0 a4.3,4.3 0 1,0 -8.6,0 z
            M64.7,39 a4.3,4.3 0 1,0 8.6,0 a4.3,4.3 0 1,0 -8.6,0 z
            M64.7,54 a4.3,4.3 0 1,0 8.6,0 a4.3,4.3 0 1,0 -8.6,0 z
            M64.7,69 a4.3,4.3 0 1,0 8.6,0 a4.3,4.3 0 1,0 -8.6,0 z" />
    <path
        android:fillAlpha="0.45"
        android:fillColor="#FFFFFF"
        android:pathData="M49.7,39 a4.3,4.3 0 1,0 8.6,0 a4.3,4.3 0 1,0 -8.6,0 z
            M49.7,69 a4.3,4.3 0 1,0 8.6,0 a4.3,4.3 0 1,0 -8.6,0 z" />
</vector>
