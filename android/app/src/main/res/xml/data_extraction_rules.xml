<?xml version="1.0" encoding="utf-8"?>
<!--
  An account is the only backup. A copied database would arrive on the new device without its
  keystore key, and with this device's sync cursor. Since Android 12, allowBackup="false" does not
  cover device-to-device transfers.
-->
<data-extraction-rules>
  <cloud-backup>
    <exclude domain="root" path="." />
    <exclude domain="file" path="." />
    <exclude domain="database" path="." />
    <exclude domain="sharedpref" path="." />
  </cloud-backup>
  <device-transfer>
    <exclude domain="root" path="." />
    <exclude domain="file" path="." />
    <exclude domain="database" path="." />
    <exclude domain="sharedpref" path="." />
  </device-transfer>
</data-extraction-rules>
