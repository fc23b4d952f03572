<resources>
    <color name="brand">#2463EB</color>
    <color name="accent">#2463EB</color>
    <color name="background">#FFFFFF</color>
</resources>
