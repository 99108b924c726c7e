<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp" android:viewportWidth="512" android:viewportHeight="512">
    <group android:pivotX="256" android:pivotY="256" android:scaleX="0.62" android:scaleY="0.62">
        <path android:fillColor="#0E1116" android:fillType="evenOdd" android:pathData="M246 70Q256 64 266 70L412 154Q422 160 422 172V340Q422 352 412 358L266 442Q256 448 246 442L100 358Q90 352 90 340V172Q90 160 100 154ZM124 256A132 132 0 1 0 388 256A132 132 0 1 0 124 256ZM140 256A116 116 0 1 0 372 256A116 116 0 1 0 140 256ZM256 168C275 200 311 236 311 279A55 55 0 0 1 201 279C201 236 237 200 256 168Z" />
    </group>
</vector>
