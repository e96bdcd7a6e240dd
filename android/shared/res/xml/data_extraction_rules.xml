<?xml version="1.0" encoding="utf-8"?>
<!--
  From Android 12, allowBackup="false" no longer stops a device-to-device transfer. A copy would
  duplicate the device id, and only this device's Keystore can decrypt the stored sync key.
  A new phone gets the key from Block Store, and then the list from the server.
-->
<data-extraction-rules>
    <cloud-backup>
        <exclude domain="root" path="." />
        <exclude domain="file" path="." />
        <exclude domain="database" path="." />
        <exclude domain="sharedpref" path="." />
        <exclude domain="external" path="." />
    </cloud-backup>
    <device-transfer>
        <exclude domain="root" path="." />
        <exclude domain="file" path="." />
        <exclude domain="database" path="." />
        <exclude domain="sharedpref" path="." />
        <exclude domain="external" path="." />
    </device-transfer>
</data-extraction-rules>
