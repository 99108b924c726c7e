<manifest xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools">
    <!-- The app makes no network calls, and no library may bring the permission in. -->
    <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
