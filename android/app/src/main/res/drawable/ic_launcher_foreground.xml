<?xml version="1.0" encoding="utf-8"?>
<!-- The check is a hole in the marker, so the same drawable serves as the monochrome icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:pathData="M33,43V39A6,6 0 0 1 39,33H43M65,33H69A6,6 0 0 1 75,39V43M75,65V69A6,6 0 0 1 69,75H65M43,75H39A6,6 0 0 1 33,69V65"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeWidth="4" />
    <path
        android:fillColor="#FCD34D"
        android:fillType="evenOdd"
        android:pathData="M54,41A13,13 0 0 1 54,67H43A2,2 0 0 1 41,65V54A13,13 0 0 1 54,41Z M48.9,53.1A1.9,1.9 0 0 0 46.2,55.8L50.45,60.05A1.9,1.9 0 0 0 53.15,60.05L61.5,51.7A1.9,1.9 0 0 0 58.8,49L51.8,56Z" />
</vector>
