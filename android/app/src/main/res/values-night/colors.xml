<resources>
    <color name="accent">#61A6FA</color>
    <color name="background">#11141D</color>
</resources>
