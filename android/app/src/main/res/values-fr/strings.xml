<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="shortcut_here_short">Ici</string>
    <string name="shortcut_here_long">Quoi acheter ici ?</string>
    <string name="shortcut_add_short">Ajouter</string>
    <string name="shortcut_add_long">Ajouter des articles</string>
</resources>
