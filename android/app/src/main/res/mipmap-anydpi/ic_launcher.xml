<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@color/launcher_background" />
    <foreground android:drawable="@drawable/ic_launcher_foreground" />
    <!-- The launcher tints this layer and keeps only its alpha channel. -->
    <monochrome android:drawable="@drawable/ic_launcher_foreground" />
</adaptive-icon>
