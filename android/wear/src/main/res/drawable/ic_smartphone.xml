<?xml version="1.0" encoding="utf-8"?>
<!-- Lucide "smartphone". See shared/assets/Lucide-LICENSE.txt. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:pathData="M8 2 h8 a2 2 0 0 1 2 2 v16 a2 2 0 0 1 -2 2 h-8 a2 2 0 0 1 -2 -2 v-16 a2 2 0 0 1 2 -2 z M12 18 h0.01"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="2" />
</vector>
