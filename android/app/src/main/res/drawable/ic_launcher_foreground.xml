<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:pathData="M46 35.5V41M37.5 41H54.5M40.4 53.2a5.6 5.6 0 1 0 11.2 0a5.6 5.6 0 1 0 -11.2 0ZM62.8 36.5V63.5M62.8 50H70M42.5 66V73H66.5"
        android:strokeWidth="5"
        android:strokeColor="@color/on_primary"
        android:strokeLineCap="round"
        android:strokeLineJoin="round" />
</vector>
