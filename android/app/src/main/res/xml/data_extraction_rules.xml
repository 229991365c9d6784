<?xml version="1.0" encoding="utf-8"?>
<!--
  Android 12 and later. Only the listed paths are copied, which leaves out Notifee's triggers and the
  files of Undo restore. AsyncStorage's directory holds the database and its write-ahead log.
-->
<data-extraction-rules>
  <!-- No covers: above 25 MB, Android stops the app's whole cloud backup. -->
  <cloud-backup>
    <include domain="database" path="async-storage" />
  </cloud-backup>
  <device-transfer>
    <include domain="database" path="async-storage" />
    <include domain="file" path="covers" />
  </device-transfer>
</data-extraction-rules>
