<?xml version="1.0" encoding="utf-8"?>
<!-- Drawn by scripts/native/draw-icons.ts. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp" android:height="24dp"
    android:viewportWidth="100" android:viewportHeight="100">
    <group android:translateX="5.0" android:translateY="5.0" android:scaleX="0.9" android:scaleY="0.9">
        <path android:fillColor="#ffffff" android:fillType="evenOdd" android:pathData="M50,0 C62,8 76,13 91,14 L91,49 C91,73 74,91 50,100 C26,91 9,73 9,49 L9,14 C24,13 38,8 50,0 Z M38,31 L62,31 A16,16 0 0 1 62,63 L38,63 A16,16 0 0 1 38,31 Z M62,35.5 A11.5,11.5 0 0 1 62,58.5 A11.5,11.5 0 0 1 62,35.5 Z" />
    </group>
</vector>
