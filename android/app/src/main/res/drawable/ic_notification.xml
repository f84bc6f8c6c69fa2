<?xml version="1.0" encoding="utf-8"?>
<!-- The strokes of assets/icon.svg. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="64"
    android:viewportHeight="64">
    <group android:translateX="-22" android:translateY="-22">
        <path
            android:pathData="M41 30h26M41 40h26M44 30c17 0 17 20 0 20h-2l18 16"
            android:strokeColor="#FFFFFF"
            android:strokeWidth="6"
            android:strokeLineCap="round"
            android:strokeLineJoin="round" />
        <path
            android:pathData="M38 74h32M38 80h32"
            android:strokeColor="#FFFFFF"
            android:strokeWidth="4"
            android:strokeLineCap="round"
            android:strokeLineJoin="round" />
    </group>
</vector>
