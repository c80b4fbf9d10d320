<resources>
    <color name="teal">#27798D</color>
</resources>
