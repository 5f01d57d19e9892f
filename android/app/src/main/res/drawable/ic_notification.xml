<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:fillColor="#FFFFFFFF"
        android:fillType="evenOdd"
        android:pathData="M12,2a10,10 0,1 0,0 20a10,10 0,1 0,0 -20zM8.5,8.5a1.5,1.5 0,1 0,0 3a1.5,1.5 0,1 0,0 -3zM15.5,8.5a1.5,1.5 0,1 0,0 3a1.5,1.5 0,1 0,0 -3zM9,14a3,3 0,0 0,6 0z" />
</vector>
