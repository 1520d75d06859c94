<?xml version="1.0" encoding="utf-8"?>
<!-- Android 12 and later. The database is omitted because the backup quota is 25 MB. -->
<data-extraction-rules>
    <cloud-backup>
        <include domain="file" path="automatic-backup.json" />
    </cloud-backup>
    <device-transfer>
        <include domain="file" path="automatic-backup.json" />
    </device-transfer>
</data-extraction-rules>
