<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="accent">#52D28F</color>
    <color name="background">#0B0F0D</color>
</resources>
