<?xml version="1.0" encoding="utf-8"?>
<resources xmlns:tools="http://schemas.android.com/tools">
    <!-- Google Play services reads this array. The watch finds the phone by the capability. -->
    <string-array name="android_wear_capabilities" translatable="false" tools:ignore="UnusedResources">
        <item>hereabouts_phone</item>
    </string-array>
</resources>
