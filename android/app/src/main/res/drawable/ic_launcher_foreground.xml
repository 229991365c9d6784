<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:scaleX="0.48" android:scaleY="0.48" android:translateX="30" android:translateY="29">
        <path
            android:fillColor="#94C23C"
            android:fillType="evenOdd"
            android:pathData="M11 54h14a5 5 0 0 1 5 5v30a5 5 0 0 1-5 5H11a5 5 0 0 1-5-5V59a5 5 0 0 1 5-5zM11 62v3h14v-3zM11 83v3h14v-3zM43 30h14a5 5 0 0 1 5 5v54a5 5 0 0 1-5 5H43a5 5 0 0 1-5-5V35a5 5 0 0 1 5-5zM43 38v3h14v-3zM43 83v3h14v-3zM75 6h14a5 5 0 0 1 5 5v78a5 5 0 0 1-5 5H75a5 5 0 0 1-5-5V11a5 5 0 0 1 5-5zM75 14v3h14v-3zM75 83v3h14v-3z" />
    </group>
</vector>
