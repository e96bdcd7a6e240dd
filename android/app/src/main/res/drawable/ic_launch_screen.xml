<?xml version="1.0" encoding="utf-8"?>
<!-- The launch screen shows the middle two thirds of this canvas. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="1536"
    android:viewportHeight="1536">
    <group
        android:translateX="256"
        android:translateY="256">
        <path
            android:fillColor="@color/primary"
            android:fillType="evenOdd"
            android:pathData="@string/icon_pin_path" />
    </group>
</vector>
