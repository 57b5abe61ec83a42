<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="ground">#f2f2f7</color>
    <color name="tint">#0058d0</color>
    <color name="icon_ground">#0058d0</color>
</resources>
