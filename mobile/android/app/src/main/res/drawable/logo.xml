<vector xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:aapt="http://schemas.android.com/aapt"
    android:width="96dp"
    android:height="96dp"
    android:viewportWidth="72"
    android:viewportHeight="72">
    <path android:pathData="M20,0 H52 A20,20 0 0 1 72,20 V52 A20,20 0 0 1 52,72 H20 A20,20 0 0 1 0,52 V20 A20,20 0 0 1 20,0 Z">
        <aapt:attr name="android:fillColor">
            <gradient
                android:endColor="#4338CA"
                android:endX="72"
                android:endY="72"
                android:startColor="#6366F1"
                android:startX="0"
                android:startY="0"
                android:type="linear" />
        </aapt:attr>
    </path>
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M41,13 L21.5,40 L34,40 L31,59 L50.5,32 L38,32 Z"
        android:strokeColor="#FFFFFF"
        android:strokeLineJoin="round"
        android:strokeWidth="2" />
</vector>
