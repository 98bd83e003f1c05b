<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp" android:height="24dp" android:viewportWidth="56" android:viewportHeight="56">
    <group android:translateX="-26" android:translateY="-26">
        <path android:fillColor="#FFFFFF" android:fillType="evenOdd" android:pathData="M54,29a20,20 0 0 1 20,20c0,12 -11,23 -18.4,30.3a2.3,2.3 0 0 1 -3.2,0c-7.4,-7.3 -18.4,-18.3 -18.4,-30.3a20,20 0 0 1 20,-20zM40.2,47a1.8,1.8 0 0 1 3.6,0v4a1.8,1.8 0 0 1 -3.6,0zM46.2,42a1.8,1.8 0 0 1 3.6,0v14a1.8,1.8 0 0 1 -3.6,0zM52.2,38a1.8,1.8 0 0 1 3.6,0v22a1.8,1.8 0 0 1 -3.6,0zM58.2,43.5a1.8,1.8 0 0 1 3.6,0v11a1.8,1.8 0 0 1 -3.6,0zM64.2,46.5a1.8,1.8 0 0 1 3.6,0v5a1.8,1.8 0 0 1 -3.6,0z" />
    </group>
</vector>
