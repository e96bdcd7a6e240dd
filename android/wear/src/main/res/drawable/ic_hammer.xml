<?xml version="1.0" encoding="utf-8"?>
<!-- Lucide "hammer". See shared/assets/Lucide-LICENSE.txt. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:pathData="M15 12 l-9.373 9.373 a1 1 0 0 1 -3.001 -3 L12 9 M18 15 l4 -4 M21.5 11.5 l-1.914 -1.914 A2 2 0 0 1 19 8.172 v-0.344 a2 2 0 0 0 -0.586 -1.414 l-1.657 -1.657 A6 6 0 0 0 12.516 3 H9 l1.243 1.243 A6 6 0 0 1 12 8.485 V10 l2 2 h1.172 a2 2 0 0 1 1.414 0.586 L18.5 14.5"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="2" />
</vector>
