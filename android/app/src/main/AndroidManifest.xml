<manifest xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools">

    <uses-permission android:name="android.permission.INTERNET" />
    <uses-permission android:name="android.permission.ACCESS_NETWORK_STATE" />
    <!-- Swing capture. -->
    <uses-permission android:name="android.permission.CAMERA" />
    <!-- Song identification. -->
    <uses-permission android:name="android.permission.RECORD_AUDIO" />
    <!-- The scan for music. Android 10 also needs requestLegacyExternalStorage to read a file by its path. -->
    <uses-permission android:name="android.permission.READ_MEDIA_AUDIO" />
    <uses-permission android:name="android.permission.READ_EXTERNAL_STORAGE" android:maxSdkVersion="32" />
    <!-- Playback in the background. A media notification does not need POST_NOTIFICATIONS. -->
    <uses-permission android:name="android.permission.FOREGROUND_SERVICE" />
    <uses-permission android:name="android.permission.FOREGROUND_SERVICE_MEDIA_PLAYBACK" />
    <!-- react-native-haptic-feedback uses the vibrator when there is no activity. -->
    <uses-permission android:name="android.permission.VIBRATE" />

    <!-- react-native-fs, NetInfo, react-native-keychain and react-native-wear-connectivity merge these in for features that the app does not use. -->
    <uses-permission android:name="android.permission.WRITE_EXTERNAL_STORAGE" tools:node="remove" />
    <uses-permission android:name="android.permission.ACCESS_WIFI_STATE" tools:node="remove" />
    <uses-permission android:name="android.permission.USE_BIOMETRIC" tools:node="remove" />
    <uses-permission android:name="android.permission.USE_FINGERPRINT" tools:node="remove" />
    <uses-permission android:name="android.permission.WAKE_LOCK" tools:node="remove" />

    <!-- Google Play otherwise infers from the permissions that this hardware is required. -->
    <uses-feature android:name="android.hardware.camera" android:required="false" />
    <uses-feature android:name="android.hardware.camera.autofocus" android:required="false" />
    <uses-feature android:name="android.hardware.microphone" android:required="false" />
    <uses-feature android:name="android.hardware.sensor.gyroscope" android:required="false" />

    <application
      android:name=".MainApplication"
      android:label="@string/app_name"
      android:icon="@mipmap/ic_launcher"
      android:allowBackup="false"
      android:appCategory="audio"
      android:requestLegacyExternalStorage="true"
      android:theme="@style/AppTheme"
      android:usesCleartextTraffic="${usesCleartextTraffic}"
      android:supportsRtl="false"
      tools:replace="android:supportsRtl">
      <activity
        android:name=".MainActivity"
        android:configChanges="keyboard|keyboardHidden|navigation|orientation|screenLayout|screenSize|smallestScreenSize|uiMode"
        android:launchMode="singleTask"
        android:theme="@style/BootTheme"
        android:windowSoftInputMode="adjustResize"
        android:exported="true">
        <intent-filter>
            <action android:name="android.intent.action.MAIN" />
            <category android:name="android.intent.category.LAUNCHER" />
        </intent-filter>
        <intent-filter>
            <action android:name="android.intent.action.VIEW" />
            <category android:name="android.intent.category.DEFAULT" />
            <category android:name="android.intent.category.BROWSABLE" />
            <data android:scheme="app.instep" />
        </intent-filter>
        <intent-filter android:autoVerify="true">
            <action android:name="android.intent.action.VIEW" />
            <category android:name="android.intent.category.DEFAULT" />
            <category android:name="android.intent.category.BROWSABLE" />
            <data android:scheme="https" android:host="${serverHost}" android:pathPrefix="/s/" />
        </intent-filter>
        <!-- Activity and workout files. Most senders give them a generic type. -->
        <intent-filter>
            <action android:name="android.intent.action.VIEW" />
            <action android:name="android.intent.action.SEND" />
            <category android:name="android.intent.category.DEFAULT" />
            <data android:mimeType="application/gpx+xml" />
            <data android:mimeType="application/gpx" />
            <data android:mimeType="application/vnd.garmin.tcx+xml" />
            <data android:mimeType="application/tcx+xml" />
            <data android:mimeType="application/vnd.ant.fit" />
            <data android:mimeType="application/fit" />
            <data android:mimeType="application/xml" />
            <data android:mimeType="text/xml" />
            <data android:mimeType="application/zip" />
            <data android:mimeType="application/gzip" />
            <data android:mimeType="application/octet-stream" />
        </intent-filter>
      </activity>
      <service
        android:name="com.swmansion.audioapi.system.CentralizedForegroundService"
        android:exported="false"
        android:foregroundServiceType="mediaPlayback"
        android:stopWithTask="true" />
    </application>
</manifest>
