<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="shortcut_here_short">Aquí</string>
    <string name="shortcut_here_long">¿Qué hay aquí?</string>
    <string name="shortcut_add_short">Añadir</string>
    <string name="shortcut_add_long">Añadir artículos</string>
</resources>
