<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="background">#F8F9FA</color>
    <color name="primary">#D93A00</color>
    <bool name="has_light_background">true</bool>
</resources>
