<!-- The sizes of Android 12's own splash icon, which this follows on screen. -->
<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/ground" />
    <item android:width="160dp" android:height="160dp" android:gravity="center">
        <shape android:shape="oval">
            <solid android:color="@color/plate" />
        </shape>
    </item>
    <item android:width="240dp" android:height="240dp" android:gravity="center"
        android:drawable="@drawable/ic_launcher_foreground" />
</layer-list>
