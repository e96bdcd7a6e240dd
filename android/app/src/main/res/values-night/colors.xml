<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="background">#111113</color>
    <color name="primary">#FF7A45</color>
    <bool name="has_light_background">false</bool>
</resources>
