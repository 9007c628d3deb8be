<locale-config xmlns:android="http://schemas.android.com/apk/res/android">
    <locale android:name="fi" />
    <locale android:name="sv" />
    <locale android:name="en" />
</locale-config>
