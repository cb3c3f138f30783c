<resources>
    <color name="accent">#FFD700</color>
    <color name="window_background">#121212</color>
</resources>
