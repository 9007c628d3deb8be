<manifest xmlns:android="http://schemas.android.com/apk/res/android">
    <!-- For Metro. The release makes no requests. -->
    <uses-permission android:name="android.permission.INTERNET" />
</manifest>
