<!-- The mark of web/public/logo.svg, scaled into the 66 dp safe zone of an adaptive icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="0.62"
        android:scaleY="0.62"
        android:translateX="23.5"
        android:translateY="21.5">
        <path
            android:pathData="M20,71l3,-12M36,71l6,-25M52,71l10,-42"
            android:strokeColor="#7FD6D6"
            android:strokeLineCap="round"
            android:strokeWidth="10" />
        <path
            android:fillColor="#FF8A5C"
            android:pathData="M66,68a8,8 0,1 0,16 0a8,8 0,1 0,-16 0" />
    </group>
</vector>
