<?xml version="1.0" encoding="utf-8"?>
<!-- data_extraction_rules.xml for Android 9 to 11. -->
<full-backup-content>
  <include domain="database" path="async-storage" />
  <include domain="file" path="covers" requireFlags="deviceToDeviceTransfer" />
</full-backup-content>
