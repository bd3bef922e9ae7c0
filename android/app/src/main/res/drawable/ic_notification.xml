<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <group
        android:scaleX="0.23"
        android:scaleY="0.23"
        android:translateX="12"
        android:translateY="12.8">
        <group android:rotation="0">
            <path
                android:pathData="M0,-4 C-7,-13 -24,-21 -24,-35 c0,-8 6,-13 12.5,-13 C-6,-48 -2,-45 0,-41 c2,-4 6,-7 11.5,-7 C18,-48 24,-43 24,-35 C24,-21 7,-13 0,-4 Z"
                android:fillColor="#FFFFFF"
                android:strokeColor="#FFFFFF"
                android:strokeLineJoin="round"
                android:strokeWidth="2.5" />
        </group>
        <group android:rotation="120">
            <path
                android:pathData="M0,-4 C-7,-13 -24,-21 -24,-35 c0,-8 6,-13 12.5,-13 C-6,-48 -2,-45 0,-41 c2,-4 6,-7 11.5,-7 C18,-48 24,-43 24,-35 C24,-21 7,-13 0,-4 Z"
                android:fillColor="#FFFFFF"
                android:strokeColor="#FFFFFF"
                android:strokeLineJoin="round"
                android:strokeWidth="2.5" />
        </group>
        <group android:rotation="240">
            <path
                android:pathData="M0,-4 C-7,-13 -24,-21 -24,-35 c0,-8 6,-13 12.5,-13 C-6,-48 -2,-45 0,-41 c2,-4 6,-7 11.5,-7 C18,-48 24,-43 24,-35 C24,-21 7,-13 0,-4 Z"
                android:fillColor="#FFFFFF"
                android:strokeColor="#FFFFFF"
                android:strokeLineJoin="round"
                android:strokeWidth="2.5" />
        </group>
    </group>
</vector>
