<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:fillColor="@color/on_primary"
        android:pathData="M65.47 36.79H60.9V64.6H65.47V52.28H70.66V48.49H65.47ZM58.22 40.91H49.49V36.75H44.91V40.91H36.14V44.58H58.22ZM47.18 46.1C41.78 46.1 38.03 48.94 38.03 53.23C38.03 57.47 41.78 60.27 47.18 60.27C52.53 60.27 56.24 57.47 56.28 53.23C56.24 48.94 52.53 46.1 47.18 46.1ZM47.18 49.64C50.02 49.64 51.92 50.96 51.92 53.23C51.92 55.45 50.02 56.77 47.18 56.73C44.34 56.77 42.48 55.45 42.48 53.23C42.48 50.96 44.34 49.64 47.18 49.64ZM66.95 69.54H46.19V62.42H41.62V73.25H66.95Z"
        android:strokeWidth="1.8"
        android:strokeColor="@color/on_primary"
        android:strokeLineJoin="round" />
</vector>
