<?xml version="1.0" encoding="utf-8"?>
<shortcuts xmlns:android="http://schemas.android.com/apk/res/android">
    <shortcut
        android:icon="@drawable/ic_shortcut_here"
        android:shortcutId="here"
        android:shortcutLongLabel="@string/shortcut_here_long"
        android:shortcutShortLabel="@string/shortcut_here_short">
        <intent
            android:action="android.intent.action.VIEW"
            android:data="hereabouts://here"
            android:targetClass="app.hereabouts.ShortcutActivity"
            android:targetPackage="app.hereabouts" />
    </shortcut>
    <shortcut
        android:icon="@drawable/ic_shortcut_add"
        android:shortcutId="add"
        android:shortcutLongLabel="@string/shortcut_add_long"
        android:shortcutShortLabel="@string/shortcut_add_short">
        <intent
            android:action="android.intent.action.VIEW"
            android:data="hereabouts://add"
            android:targetClass="app.hereabouts.ShortcutActivity"
            android:targetPackage="app.hereabouts" />
    </shortcut>
</shortcuts>
