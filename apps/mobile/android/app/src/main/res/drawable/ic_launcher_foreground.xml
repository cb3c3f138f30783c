<!-- The 84-unit mark of src/assets/brandMark.svg fills the visible two thirds of the canvas. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="126"
    android:viewportHeight="126">
    <group android:translateX="21" android:translateY="21">
        <path
            android:pathData="M21,61 L32,30 L49,55 L61,25"
            android:strokeColor="#FFD700"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="8" />
        <path android:fillColor="#FFFFFF" android:pathData="M53,24 a8,8 0 1,0 16,0 a8,8 0 1,0 -16,0" />
    </group>
</vector>
