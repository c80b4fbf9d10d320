<resources>
    <color name="bootsplash_background">#27798D</color>
</resources>
