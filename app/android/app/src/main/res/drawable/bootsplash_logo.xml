<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="288"
    android:viewportHeight="288">
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M116,104h56a20,20 0,0 1,20 20v28a20,20 0,0 1,-20 20h-36l-20,18v-18a20,20 0,0 1,-20 -20v-28a20,20 0,0 1,20 -20z" />
</vector>
