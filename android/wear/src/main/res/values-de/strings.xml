<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="whats_here">Was gibt’s hier?</string>
    <string name="add">Hinzufügen</string>
    <string name="dictation_prompt">Was brauchst du?</string>
    <string name="grocery">Supermarkt</string>
    <string name="pharmacy">Apotheke</string>
    <string name="hardware">Baumarkt</string>
    <string name="bank">Bank</string>
    <string name="post_office">Post</string>
    <string name="empty_grocery">Nichts auf deiner Liste für einen Supermarkt.</string>
    <string name="empty_pharmacy">Nichts auf deiner Liste für eine Apotheke.</string>
    <string name="empty_hardware">Nichts auf deiner Liste für einen Baumarkt.</string>
    <string name="empty_bank">Nichts auf deiner Liste für eine Bank.</string>
    <string name="empty_post_office">Nichts auf deiner Liste für die Post.</string>
    <string name="distance">%1$d m</string>
    <string name="location_rough">Standort ist ungenau</string>
    <string name="chosen_by_you">Von dir gewählt</string>
    <string name="not_this_store">Nicht dieses Geschäft?</string>
    <string name="another_kind_of_store">Andere Art von Geschäft</string>
    <string name="purchased">Gekauft</string>
    <string name="to_get">Zu kaufen</string>
    <string name="all_done">Hier ist alles erledigt</string>
    <string name="more_on_phone">Mehr auf deinem Telefon</string>
    <string name="not_loaded">Öffne Hereabouts auf deinem Telefon, um deine Liste zu laden.</string>
    <string name="locating">Geschäft wird gesucht…</string>
    <string name="locating_message">Oder wähle die Art des Geschäfts.</string>
    <string name="where_are_you_shopping">Wo kaufst du ein?</string>
    <string name="pick_store_kind">Wähle die Art des Geschäfts.</string>
    <string name="no_store">Kein Geschäft in der Nähe erkannt</string>
    <string name="lookup_failed">Suche nach Geschäften fehlgeschlagen</string>
    <string name="location_denied">Standort nicht erlaubt</string>
    <string name="location_denied_message">Erlaube ihn für Hereabouts in den Einstellungen oder wähle die Art des Geschäfts.</string>
    <string name="location_unavailable">Standort nicht gefunden</string>
    <string name="phone_unreachable">Telefon nicht erreichbar</string>
    <string name="phone_unreachable_message">Wähle die Art des Geschäfts. Was du abhakst, wird später gesendet.</string>
    <string name="update_needed">Update nötig</string>
    <string name="update_both_devices">Aktualisiere Hereabouts auf Telefon und Uhr.</string>
    <string name="look_again">Erneut suchen</string>
    <string name="open_settings">Einstellungen öffnen</string>
    <string name="nothing">Nichts</string>
    <string name="duplicate_count">%1$d schon auf der Liste</string>
    <string name="rejected_count">%1$d ausgelassen: zu lang oder zu viele</string>
    <string name="addition_queued">Auf der Uhr gespeichert</string>
    <string name="addition_queued_message">Wird hinzugefügt, sobald dein Telefon erreichbar ist.</string>
    <string name="addition_rejected">Hinzufügen fehlgeschlagen</string>
    <string name="addition_rejected_message">Versuche es mit weniger Artikeln auf einmal.</string>
    <string name="save_failed">Speichern fehlgeschlagen</string>
    <string name="save_failed_message">Der Speicher der Uhr ist vielleicht voll. Prüfe diese Änderung auf deinem Telefon.</string>
    <string name="ok">OK</string>
    <plurals name="item_count">
        <item quantity="one">%1$d Artikel</item>
        <item quantity="other">%1$d Artikel</item>
    </plurals>
    <plurals name="added_count">
        <item quantity="one">%1$d hinzugefügt</item>
        <item quantity="other">%1$d hinzugefügt</item>
    </plurals>
    <plurals name="changes_waiting">
        <item quantity="one">%1$d Änderung wartet</item>
        <item quantity="other">%1$d Änderungen warten</item>
    </plurals>
</resources>
