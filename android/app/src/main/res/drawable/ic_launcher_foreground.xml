<?xml version="1.0" encoding="utf-8"?>
<!-- Nine keys joined by a swipe in the shape of an N, inside the 66 dp safe zone. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:pathData="M37,71 V37 L71,71 V37"
        android:strokeAlpha="0.55"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="5" />
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M32.5,37 a4.5,4.5 0 1,0 9,0 a4.5,4.5 0 1,0 -9,0 z
            M49.5,37 a4.5,4.5 0 1,0 9,0 a4.5,4.5 0 1,0 -9,0 z
            M66.5,37 a4.5,4.5 0 1,0 9,0 a4.5,4.5 0 1,0 -9,0 z
            M32.5,54 a4.5,4.5 0 1,0 9,0 a4.5,4.5 0 1,0 -9,0 z
            M49.5,54 a4.5,4.5 0 1,0 9,0 a4.5,4.5 0 1,0 -9,0 z
            M66.5,54 a4.5,4.5 0 1,0 9,0 a4.5,4.5 0 1,0 -9,0 z
            M32.5,71 a4.5,4.5 0 1,0 9,0 a4.5,4.5 0 1,0 -9,0 z
            M49.5,71 a4.5,4.5 0 1,0 9,0 a4.5,4.5 0 1,0 -9,0 z
            M66.5,71 a4.5,4.5 0 1,0 9,0 a4.5,4.5 0 1,0 -9,0 z" />
</vector>
