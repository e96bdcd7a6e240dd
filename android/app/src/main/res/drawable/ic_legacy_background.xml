<?xml version="1.0" encoding="utf-8"?>
<!-- For Android 7, which has no adaptive icons. -->
<shape xmlns:android="http://schemas.android.com/apk/res/android"
    android:shape="oval">
    <gradient
        android:angle="315"
        android:endColor="@color/icon_gradient_end"
        android:startColor="@color/icon_gradient_start" />
</shape>
