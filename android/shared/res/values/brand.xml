<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name" translatable="false">Hereabouts</string>

    <!-- From src/assets/images/icon.svg, whose viewport is 1024 wide. -->
    <color name="icon_gradient_start">#FF4700</color>
    <color name="icon_gradient_end">#D93A00</color>
    <string name="icon_pin_path" translatable="false">M512 180C661.1 180 782 300.9 782 450C782 612 627 768 546 838.5C526.5 855.5 497.5 855.5 478 838.5C397 768 242 612 242 450C242 300.9 362.9 180 512 180Z M420.3 431.7A40 40 0 0 0 363.7 488.3L447.7 572.3A40 40 0 0 0 504.3 572.3L664.3 412.3A40 40 0 0 0 607.7 355.7L476 487.4Z</string>
</resources>
