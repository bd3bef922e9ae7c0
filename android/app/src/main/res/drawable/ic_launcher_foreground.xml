<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="0.52"
        android:scaleY="0.52"
        android:translateX="54"
        android:translateY="54">
        <group android:rotation="0">
            <path
                android:pathData="M0,-4 C-7,-13 -24,-21 -24,-35 c0,-8 6,-13 12.5,-13 C-6,-48 -2,-45 0,-41 c2,-4 6,-7 11.5,-7 C18,-48 24,-43 24,-35 C24,-21 7,-13 0,-4 Z"
                android:fillColor="#5566DD"
                android:strokeColor="#5566DD"
                android:strokeLineJoin="round"
                android:strokeWidth="2.5" />
        </group>
        <group android:rotation="120">
            <path
                android:pathData="M0,-4 C-7,-13 -24,-21 -24,-35 c0,-8 6,-13 12.5,-13 C-6,-48 -2,-45 0,-41 c2,-4 6,-7 11.5,-7 C18,-48 24,-43 24,-35 C24,-21 7,-13 0,-4 Z"
                android:fillColor="#8590EA"
                android:strokeColor="#8590EA"
                android:strokeLineJoin="round"
                android:strokeWidth="2.5" />
        </group>
        <group android:rotation="240">
            <path
                android:pathData="M0,-4 C-7,-13 -24,-21 -24,-35 c0,-8 6,-13 12.5,-13 C-6,-48 -2,-45 0,-41 c2,-4 6,-7 11.5,-7 C18,-48 24,-43 24,-35 C24,-21 7,-13 0,-4 Z"
                android:fillColor="#B4BCFF"
                android:strokeColor="#B4BCFF"
                android:strokeLineJoin="round"
                android:strokeWidth="2.5" />
        </group>
    </group>
</vector>
