<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="shortcut_here_short">Hier</string>
    <string name="shortcut_here_long">Was gibt’s hier?</string>
    <string name="shortcut_add_short">Hinzufügen</string>
    <string name="shortcut_add_long">Artikel hinzufügen</string>
</resources>
