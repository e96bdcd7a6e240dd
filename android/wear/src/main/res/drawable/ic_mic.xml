<?xml version="1.0" encoding="utf-8"?>
<!-- Lucide "mic". See shared/assets/Lucide-LICENSE.txt. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:pathData="M12 19 v3 M19 10 v2 a7 7 0 0 1 -14 0 v-2 M12 2 h0 a3 3 0 0 1 3 3 v7 a3 3 0 0 1 -3 3 h-0 a3 3 0 0 1 -3 -3 v-7 a3 3 0 0 1 3 -3 z"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="2" />
</vector>
