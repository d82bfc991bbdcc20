<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="48dp"
    android:height="48dp"
    android:viewportWidth="100"
    android:viewportHeight="100">
    <path
        android:fillColor="#12292A"
        android:pathData="M0,50a50,50 0,1 0,100 0a50,50 0,1 0,-100 0" />
    <path
        android:pathData="M20,71l3,-12M36,71l6,-25M52,71l10,-42"
        android:strokeColor="@color/accent"
        android:strokeLineCap="round"
        android:strokeWidth="10" />
    <path
        android:fillColor="#FF8A5C"
        android:pathData="M66,68a8,8 0,1 0,16 0a8,8 0,1 0,-16 0" />
</vector>
