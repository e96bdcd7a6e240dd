<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="whats_here">¿Qué hay aquí?</string>
    <string name="add">Añadir</string>
    <string name="dictation_prompt">¿Qué necesitas?</string>
    <string name="grocery">Supermercado</string>
    <string name="pharmacy">Farmacia</string>
    <string name="hardware">Ferretería</string>
    <string name="bank">Banco</string>
    <string name="post_office">Correos</string>
    <string name="empty_grocery">No hay nada en tu lista para un supermercado.</string>
    <string name="empty_pharmacy">No hay nada en tu lista para una farmacia.</string>
    <string name="empty_hardware">No hay nada en tu lista para una ferretería.</string>
    <string name="empty_bank">No hay nada en tu lista para un banco.</string>
    <string name="empty_post_office">No hay nada en tu lista para una oficina de correos.</string>
    <string name="distance">%1$d m</string>
    <string name="location_rough">Ubicación aproximada</string>
    <string name="chosen_by_you">Elegido por ti</string>
    <string name="not_this_store">¿No es esta tienda?</string>
    <string name="another_kind_of_store">Otro tipo de tienda</string>
    <string name="purchased">Comprado</string>
    <string name="to_get">Por comprar</string>
    <string name="all_done">Todo listo aquí</string>
    <string name="more_on_phone">Hay más en tu teléfono</string>
    <string name="not_loaded">Abre Hereabouts en tu teléfono para recibir tu lista.</string>
    <string name="locating">Buscando tu tienda…</string>
    <string name="locating_message">O elige el tipo de tienda.</string>
    <string name="where_are_you_shopping">¿Dónde estás comprando?</string>
    <string name="pick_store_kind">Elige el tipo de tienda.</string>
    <string name="no_store">No se reconoce ninguna tienda cerca</string>
    <string name="lookup_failed">No se pudieron buscar tiendas</string>
    <string name="location_denied">Ubicación no permitida</string>
    <string name="location_denied_message">Permítela para Hereabouts en Ajustes o elige el tipo de tienda.</string>
    <string name="location_unavailable">No se encontró tu ubicación</string>
    <string name="phone_unreachable">Teléfono fuera de alcance</string>
    <string name="phone_unreachable_message">Elige el tipo de tienda. Lo que marques se enviará más tarde.</string>
    <string name="update_needed">Actualización necesaria</string>
    <string name="update_both_devices">Actualiza Hereabouts en tu teléfono y tu reloj.</string>
    <string name="look_again">Buscar de nuevo</string>
    <string name="open_settings">Abrir Ajustes</string>
    <string name="nothing">Nada</string>
    <string name="duplicate_count">%1$d ya en la lista</string>
    <string name="rejected_count">%1$d sin añadir: demasiado texto o demasiados artículos</string>
    <string name="addition_queued">Guardado en tu reloj</string>
    <string name="addition_queued_message">Se añadirá cuando tu teléfono esté al alcance.</string>
    <string name="addition_rejected">No se pudo añadir</string>
    <string name="addition_rejected_message">Prueba con menos artículos a la vez.</string>
    <string name="save_failed">No se pudo guardar</string>
    <string name="save_failed_message">Puede que tu reloj no tenga espacio. Comprueba este cambio en tu teléfono.</string>
    <string name="ok">Aceptar</string>
    <plurals name="item_count">
        <item quantity="one">%1$d artículo</item>
        <item quantity="other">%1$d artículos</item>
    </plurals>
    <plurals name="added_count">
        <item quantity="one">%1$d añadido</item>
        <item quantity="other">%1$d añadidos</item>
    </plurals>
    <plurals name="changes_waiting">
        <item quantity="one">%1$d cambio pendiente</item>
        <item quantity="other">%1$d cambios pendientes</item>
    </plurals>
</resources>
