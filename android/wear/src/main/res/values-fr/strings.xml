<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="whats_here">Quoi acheter ici ?</string>
    <string name="add">Ajouter</string>
    <string name="dictation_prompt">Que vous faut-il ?</string>
    <string name="grocery">Supermarché</string>
    <string name="pharmacy">Pharmacie</string>
    <string name="hardware">Bricolage</string>
    <string name="bank">Banque</string>
    <string name="post_office">Poste</string>
    <string name="empty_grocery">Rien sur votre liste pour un supermarché.</string>
    <string name="empty_pharmacy">Rien sur votre liste pour une pharmacie.</string>
    <string name="empty_hardware">Rien sur votre liste pour un magasin de bricolage.</string>
    <string name="empty_bank">Rien sur votre liste pour une banque.</string>
    <string name="empty_post_office">Rien sur votre liste pour un bureau de poste.</string>
    <string name="distance">%1$d m</string>
    <string name="location_rough">Position approximative</string>
    <string name="chosen_by_you">Votre choix</string>
    <string name="not_this_store">Pas ce magasin ?</string>
    <string name="another_kind_of_store">Autre type de magasin</string>
    <string name="purchased">Acheté</string>
    <string name="to_get">À acheter</string>
    <string name="all_done">Tout est fait ici</string>
    <string name="more_on_phone">La suite sur votre téléphone</string>
    <string name="not_loaded">Ouvrez Hereabouts sur votre téléphone pour recevoir votre liste.</string>
    <string name="locating">Recherche du magasin…</string>
    <string name="locating_message">Ou choisissez le type de magasin.</string>
    <string name="where_are_you_shopping">Où faites-vous vos courses ?</string>
    <string name="pick_store_kind">Choisissez le type de magasin.</string>
    <string name="no_store">Aucun magasin reconnu à proximité</string>
    <string name="lookup_failed">Recherche des magasins impossible</string>
    <string name="location_denied">Localisation non autorisée</string>
    <string name="location_denied_message">Autorisez-la pour Hereabouts dans les paramètres, ou choisissez le type de magasin.</string>
    <string name="location_unavailable">Position introuvable</string>
    <string name="phone_unreachable">Téléphone hors de portée</string>
    <string name="phone_unreachable_message">Choisissez le type de magasin. Ce que vous cochez sera envoyé plus tard.</string>
    <string name="update_needed">Mise à jour requise</string>
    <string name="update_both_devices">Mettez à jour Hereabouts sur le téléphone et la montre.</string>
    <string name="look_again">Chercher à nouveau</string>
    <string name="open_settings">Ouvrir les paramètres</string>
    <string name="nothing">Rien</string>
    <string name="duplicate_count">%1$d déjà sur la liste</string>
    <string name="rejected_count">%1$d de côté : trop long ou trop d’articles</string>
    <string name="addition_queued">Enregistré sur la montre</string>
    <string name="addition_queued_message">L’ajout se fera dès que votre téléphone sera à portée.</string>
    <string name="addition_rejected">Ajout impossible</string>
    <string name="addition_rejected_message">Essayez avec moins d’articles à la fois.</string>
    <string name="save_failed">Enregistrement impossible</string>
    <string name="save_failed_message">La montre manque peut-être d’espace. Vérifiez cette modification sur votre téléphone.</string>
    <string name="ok">OK</string>
    <plurals name="item_count">
        <item quantity="one">%1$d article</item>
        <item quantity="other">%1$d articles</item>
    </plurals>
    <plurals name="added_count">
        <item quantity="one">%1$d ajouté</item>
        <item quantity="other">%1$d ajoutés</item>
    </plurals>
    <plurals name="changes_waiting">
        <item quantity="one">%1$d modification en attente</item>
        <item quantity="other">%1$d modifications en attente</item>
    </plurals>
</resources>
