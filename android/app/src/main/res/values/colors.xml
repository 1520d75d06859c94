<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="accent">#157347</color>
    <color name="background">#F3F4F1</color>
</resources>
