<?xml version="1.0" encoding="utf-8"?>
<!-- API 28 to 30. -->
<full-backup-content>
  <include domain="database" path="." />
  <include domain="file" path="." requireFlags="deviceToDeviceTransfer" />
</full-backup-content>
