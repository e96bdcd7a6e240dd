<?xml version="1.0" encoding="utf-8"?>
<!-- Lucide "store". See shared/assets/Lucide-LICENSE.txt. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:pathData="M15 21 v-5 a1 1 0 0 0 -1 -1 h-4 a1 1 0 0 0 -1 1 v5 M17.774 10.31 a1.12 1.12 0 0 0 -1.549 0 2.5 2.5 0 0 1 -3.451 0 1.12 1.12 0 0 0 -1.548 0 2.5 2.5 0 0 1 -3.452 0 1.12 1.12 0 0 0 -1.549 0 2.5 2.5 0 0 1 -3.77 -3.248 l2.889 -4.184 A2 2 0 0 1 7 2 h10 a2 2 0 0 1 1.653 0.873 l2.895 4.192 a2.5 2.5 0 0 1 -3.774 3.244 M4 10.95 V19 a2 2 0 0 0 2 2 h12 a2 2 0 0 0 2 -2 v-8.05"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="2" />
</vector>
