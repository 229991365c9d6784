<?xml version="1.0" encoding="utf-8"?>
<!-- data_extraction_rules.xml for Android 8, which has no separate rules for a device transfer. -->
<full-backup-content>
  <include domain="database" path="async-storage" />
</full-backup-content>
