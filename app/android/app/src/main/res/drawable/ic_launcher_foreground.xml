<!-- Written by scripts/draw-icons.js. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp"
    android:viewportWidth="238" android:viewportHeight="238">
    <group android:translateX="69" android:translateY="69">
        <path android:fillColor="#FFFFFF" android:fillType="evenOdd" android:pathData="M22,8 H78 A20,20 0 0,1 98,28 V60 A20,20 0 0,1 78,80 H44 L22,98 V80 A20,20 0 0,1 2,60 V28 A20,20 0 0,1 22,8 Z M50,65 C40,57 28,49 28,38 C28,24 45,21 50,34 C55,21 72,24 72,38 C72,49 60,57 50,65 Z" />
    </group>
</vector>
