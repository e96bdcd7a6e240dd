<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="shortcut_here_short">Here</string>
    <string name="shortcut_here_long">What’s here?</string>
    <string name="shortcut_add_short">Add</string>
    <string name="shortcut_add_long">Add items</string>
</resources>
