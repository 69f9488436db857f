<?xml version="1.0" encoding="utf-8"?>
<!-- The shapes of mark.svg. Android uses only the alpha channel of a notification's icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="66"
    android:viewportHeight="66">
  <group android:translateX="-17" android:translateY="-17">
    <path
        android:pathData="M50,23 L77,46 V77 H23 V46 Z"
        android:strokeColor="#FFFFFF"
        android:strokeLineJoin="round"
        android:strokeWidth="6" />
    <path android:fillColor="#FFFFFF" android:pathData="M44.8,43 a5.2,5.2 0 1 0 10.4,0 a5.2,5.2 0 1 0 -10.4,0 Z" />
    <path android:fillColor="#FFFFFF" android:pathData="M40.6,77 V63.4 a9.4,9.4 0 0 1 18.8,0 V77 Z" />
  </group>
</vector>
