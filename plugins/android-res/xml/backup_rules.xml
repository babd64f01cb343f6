<?xml version="1.0" encoding="utf-8"?>
<!-- Android 8 and older cannot tell a transfer from a cloud backup, so nothing is included. -->
<full-backup-content>
  <exclude domain="root" path="." />
  <exclude domain="file" path="." />
  <exclude domain="database" path="." />
  <exclude domain="sharedpref" path="." />
</full-backup-content>
