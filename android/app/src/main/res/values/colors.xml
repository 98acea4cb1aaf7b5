<resources>
    <color name="background">#FAF6EF</color>
    <color name="link">#9A4A08</color>
    <color name="ic_launcher_background">#33230F</color>
</resources>
