<vector xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:aapt="http://schemas.android.com/aapt"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path android:pathData="M0 0H108V108H0Z">
        <aapt:attr name="android:fillColor">
            <gradient
                android:endColor="#F26F12"
                android:endX="18"
                android:endY="90"
                android:startColor="#FFA028"
                android:startX="66"
                android:startY="42"
                android:type="linear" />
        </aapt:attr>
    </path>
    <path
        android:fillColor="#26FFC857"
        android:pathData="M65.5 33a9.5 9.5 0 1 0 19 0a9.5 9.5 0 1 0 -19 0Z"
        android:strokeWidth="0.5"
        android:strokeColor="#66FFF4E4" />
    <path
        android:fillColor="#26FFC857"
        android:pathData="M56.5 33a18.5 18.5 0 1 0 37 0a18.5 18.5 0 1 0 -37 0Z"
        android:strokeWidth="0.5"
        android:strokeColor="#66FFF4E4" />
    <path
        android:fillColor="#26FFC857"
        android:pathData="M46.5 33a28.5 28.5 0 1 0 57 0a28.5 28.5 0 1 0 -57 0Z"
        android:strokeWidth="0.5"
        android:strokeColor="#66FFF4E4" />
    <path
        android:fillColor="#26FFC857"
        android:pathData="M35.5 33a39.5 39.5 0 1 0 79 0a39.5 39.5 0 1 0 -79 0Z"
        android:strokeWidth="0.5"
        android:strokeColor="#66FFF4E4" />
    <path
        android:fillColor="#26FFC857"
        android:pathData="M23.5 33a51.5 51.5 0 1 0 103 0a51.5 51.5 0 1 0 -103 0Z"
        android:strokeWidth="0.5"
        android:strokeColor="#66FFF4E4" />
    <path
        android:fillColor="#26FFC857"
        android:pathData="M10.5 33a64.5 64.5 0 1 0 129 0a64.5 64.5 0 1 0 -129 0Z"
        android:strokeWidth="0.5"
        android:strokeColor="#66FFF4E4" />
    <path
        android:fillColor="#FFF4E4"
        android:pathData="M71.4 33a3.6 3.6 0 1 0 7.2 0a3.6 3.6 0 1 0 -7.2 0Z" />
</vector>
