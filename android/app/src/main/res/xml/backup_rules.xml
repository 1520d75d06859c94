<?xml version="1.0" encoding="utf-8"?>
<!-- Android 11 and earlier. The database is omitted because the backup quota is 25 MB. -->
<full-backup-content>
    <include domain="file" path="automatic-backup.json" />
</full-backup-content>
