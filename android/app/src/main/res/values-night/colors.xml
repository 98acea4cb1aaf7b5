<resources>
    <color name="background">#15110D</color>
    <color name="link">#F5AE3C</color>
</resources>
