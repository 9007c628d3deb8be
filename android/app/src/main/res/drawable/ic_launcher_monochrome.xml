<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:translateX="26" android:translateY="27" android:scaleX="0.56" android:scaleY="0.56">
        <path android:fillColor="#000000" android:pathData="M50,16C76,16 96,23 96,34C96,39 91,43 85,45C62,40 38,40 15,45C9,43 4,39 4,34C4,23 24,16 50,16Z" />
        <path android:fillColor="#000000" android:fillType="evenOdd" android:pathData="M18,48C38,44 62,44 82,48L81,66C62,63 38,63 19,66ZM45,54.5a5,5 0 1,0 10,0a5,5 0 1,0 -10,0Z" />
        <path android:fillColor="#000000" android:pathData="M21,69C38,66.5 62,66.5 79,69C72,87 28,87 21,69Z" />
    </group>
</vector>
