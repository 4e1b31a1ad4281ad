<?xml version="1.0" encoding="utf-8"?>
<!-- API 27 and lower: without requireFlags, one list serves cloud backup and device transfer. -->
<full-backup-content>
  <include domain="database" path="." />
</full-backup-content>
