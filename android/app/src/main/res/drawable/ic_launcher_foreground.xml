<!-- The paths of assets/logo.svg, scaled into the adaptive icon's safe zone. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="220"
    android:viewportHeight="220">
    <group android:translateX="60" android:translateY="60">
        <path
            android:pathData="M7 36v28"
            android:strokeColor="#FF7E85"
            android:strokeLineCap="round"
            android:strokeWidth="14" />
        <path
            android:pathData="M28.5 19v62"
            android:strokeColor="#FFC857"
            android:strokeLineCap="round"
            android:strokeWidth="14" />
        <path
            android:pathData="M50 7v86"
            android:strokeColor="#9D95FF"
            android:strokeLineCap="round"
            android:strokeWidth="14" />
        <path
            android:pathData="M71.5 25v50"
            android:strokeColor="#54C7C0"
            android:strokeLineCap="round"
            android:strokeWidth="14" />
        <path
            android:pathData="M93 39v22"
            android:strokeColor="#7FB4FF"
            android:strokeLineCap="round"
            android:strokeWidth="14" />
    </group>
</vector>
