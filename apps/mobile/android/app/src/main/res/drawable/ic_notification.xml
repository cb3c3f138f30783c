<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="60"
    android:viewportHeight="60">
    <group android:translateX="-13" android:translateY="-10.5">
        <path
            android:pathData="M21,61 L32,30 L49,55 L61,25"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="8" />
        <path android:fillColor="#FFFFFF" android:pathData="M53,24 a8,8 0 1,0 16,0 a8,8 0 1,0 -16,0" />
    </group>
</vector>
