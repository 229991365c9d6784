<!-- Android draws only the alpha channel of a notification icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="100"
    android:viewportHeight="100">
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M11 54h14a5 5 0 0 1 5 5v30a5 5 0 0 1-5 5H11a5 5 0 0 1-5-5V59a5 5 0 0 1 5-5zM43 30h14a5 5 0 0 1 5 5v54a5 5 0 0 1-5 5H43a5 5 0 0 1-5-5V35a5 5 0 0 1 5-5zM75 6h14a5 5 0 0 1 5 5v78a5 5 0 0 1-5 5H75a5 5 0 0 1-5-5V11a5 5 0 0 1 5-5z" />
</vector>
