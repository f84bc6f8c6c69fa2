<?xml version="1.0" encoding="utf-8"?>
<!-- The strokes of assets/icon.svg. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group>
        <path
            android:pathData="M41 30h26M41 40h26M44 30c17 0 17 20 0 20h-2l18 16"
            android:strokeColor="#0D0D0D"
            android:strokeWidth="5"
            android:strokeLineCap="round"
            android:strokeLineJoin="round" />
        <path
            android:pathData="M38 74h32M38 80h32"
            android:strokeColor="#0D0D0D"
            android:strokeWidth="3"
            android:strokeLineCap="round"
            android:strokeLineJoin="round" />
    </group>
</vector>
