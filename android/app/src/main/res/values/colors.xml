<resources>
    <color name="bootsplash_background">#0B0B0B</color>
    <color name="accent">#FE954A</color>
</resources>
