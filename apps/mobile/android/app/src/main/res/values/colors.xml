<resources>
    <color name="accent">#1A1A2E</color>
    <color name="bootsplash_background">#1A1A2E</color>
    <color name="launcher_background">#1A1A2E</color>
    <color name="window_background">#FBFAF5</color>
</resources>
