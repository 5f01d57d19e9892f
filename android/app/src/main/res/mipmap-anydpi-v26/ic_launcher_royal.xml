<?xml version="1.0" encoding="utf-8"?>
<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@color/icon_royal" />
    <foreground android:drawable="@mipmap/ic_launcher_royal_foreground" />
    <monochrome android:drawable="@mipmap/ic_launcher_royal_monochrome" />
</adaptive-icon>
