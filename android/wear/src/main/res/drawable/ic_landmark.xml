<?xml version="1.0" encoding="utf-8"?>
<!-- Lucide "landmark". See shared/assets/Lucide-LICENSE.txt. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:pathData="M10 18 v-7 M11.119 2.205 a2 2 0 0 1 1.762 0 l7.84 3.846 A0.5 0.5 0 0 1 20.5 7 h-17 a0.5 0.5 0 0 1 -0.22 -0.949 z M14 18 v-7 M18 18 v-7 M3 22 h18 M6 18 v-7"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="2" />
</vector>
