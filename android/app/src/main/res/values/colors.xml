<resources>
    <color name="bootsplash_background">#0a0a0c</color>
    <color name="accent">#5a35d8</color>
    <color name="window_background">#f7f7fa</color>
</resources>
