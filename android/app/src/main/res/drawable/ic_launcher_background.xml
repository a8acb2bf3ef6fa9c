<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <gradient
        android:angle="270"
        android:centerColor="#17100E"
        android:endColor="#0B0B0B"
        android:startColor="#5A2A1B" />
</shape>
