<manifest xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools">

    <!-- Removes INTERNET from the merged manifest if a Maven dependency requests it. -->
    <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
