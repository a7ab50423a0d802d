<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="144"
    android:viewportHeight="144">
    <group
        android:translateX="24"
        android:translateY="24">
        <path
            android:pathData="M48 76C30 64 19 53 19 39.5 19 30 26 23 34.5 23c5.5 0 10.5 3 13.5 8 3-5 8-8 13.5-8C70 23 77 30 77 39.5 77 53 66 64 48 76Z"
            android:strokeColor="#FFFFFF"
            android:strokeLineJoin="round"
            android:strokeWidth="5" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M21.5 50c5-9 10-9 15-1s9 8 13.5 2.5S58 46.5 62 50s7 3.5 10.5 4C67 62.5 58.5 69 48 76 35 67.3 25.5 59 21.5 50Z" />
    </group>
</vector>
