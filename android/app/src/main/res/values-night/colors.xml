<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="ground">#000000</color>
    <color name="tint">#64a8ff</color>
</resources>
