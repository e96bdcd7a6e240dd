<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="whats_here">What’s here?</string>
    <string name="add">Add</string>
    <string name="dictation_prompt">What do you need?</string>
    <string name="grocery">Grocery</string>
    <string name="pharmacy">Pharmacy</string>
    <string name="hardware">Hardware</string>
    <string name="bank">Bank</string>
    <string name="post_office">Post office</string>
    <string name="empty_grocery">Nothing on your list for a grocery store.</string>
    <string name="empty_pharmacy">Nothing on your list for a pharmacy.</string>
    <string name="empty_hardware">Nothing on your list for a hardware store.</string>
    <string name="empty_bank">Nothing on your list for a bank.</string>
    <string name="empty_post_office">Nothing on your list for a post office.</string>
    <string name="distance">%1$d m</string>
    <string name="location_rough">Location is rough</string>
    <string name="chosen_by_you">Chosen by you</string>
    <string name="not_this_store">Not this store?</string>
    <string name="another_kind_of_store">Another kind of store</string>
    <string name="purchased">Purchased</string>
    <string name="to_get">To get</string>
    <string name="all_done">All done here</string>
    <string name="more_on_phone">More on your phone</string>
    <string name="not_loaded">Open Hereabouts on your phone to get your list.</string>
    <string name="locating">Finding your store…</string>
    <string name="locating_message">Or pick the kind of store.</string>
    <string name="where_are_you_shopping">Where are you shopping?</string>
    <string name="pick_store_kind">Pick the kind of store.</string>
    <string name="no_store">No shop recognised nearby</string>
    <string name="lookup_failed">Couldn’t look up shops</string>
    <string name="location_denied">Location isn’t allowed</string>
    <string name="location_denied_message">Allow it for Hereabouts in Settings, or pick the kind of store.</string>
    <string name="location_unavailable">Couldn’t find your location</string>
    <string name="phone_unreachable">Phone out of reach</string>
    <string name="phone_unreachable_message">Pick the kind of store. What you check is sent later.</string>
    <string name="update_needed">Update needed</string>
    <string name="update_both_devices">Update Hereabouts on your phone and watch.</string>
    <string name="look_again">Look again</string>
    <string name="open_settings">Open Settings</string>
    <string name="nothing">Nothing</string>
    <string name="duplicate_count">%1$d already on list</string>
    <string name="rejected_count">%1$d left out: too long or too many</string>
    <string name="addition_queued">Saved on your watch</string>
    <string name="addition_queued_message">It’s added once your phone is in reach.</string>
    <string name="addition_rejected">Couldn’t add that</string>
    <string name="addition_rejected_message">Try fewer items at a time.</string>
    <string name="save_failed">Couldn’t save</string>
    <string name="save_failed_message">Your watch may be out of storage. Check this change on your phone.</string>
    <string name="ok">OK</string>
    <plurals name="item_count">
        <item quantity="one">%1$d item</item>
        <item quantity="other">%1$d items</item>
    </plurals>
    <plurals name="added_count">
        <item quantity="one">Added %1$d</item>
        <item quantity="other">Added %1$d</item>
    </plurals>
    <plurals name="changes_waiting">
        <item quantity="one">%1$d change waiting</item>
        <item quantity="other">%1$d changes waiting</item>
    </plurals>
</resources>
