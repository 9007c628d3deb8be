<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:translateX="26" android:translateY="27" android:scaleX="0.56" android:scaleY="0.56">
        <path android:fillColor="#080C16" android:pathData="M20,62C20,88 80,88 80,62Z" />
        <path android:strokeColor="#354088" android:strokeWidth="2" android:strokeLineCap="round" android:pathData="M31,73C38,78 48,79 55,78" />
        <path android:fillColor="#FFFFFF" android:pathData="M50,18C76,18 96,25 96,36C96,43 89,48 82,51H18C11,48 4,43 4,36C4,25 24,18 50,18Z" />
        <path android:fillColor="#1A2151" android:pathData="M18,48C38,44 62,44 82,48L81,66C62,63 38,63 19,66Z" />
        <path android:fillColor="#F6C445" android:pathData="M45,54.5a5,5 0 1,0 10,0a5,5 0 1,0 -10,0Z" />
    </group>
</vector>
