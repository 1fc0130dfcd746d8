<resources>
    <color name="accent">#b3a0ff</color>
    <color name="window_background">#0a0a0c</color>
</resources>
