<resources>
    <color name="brand">#1E3A8A</color>
    <color name="accent">#1D4ED8</color>
    <color name="window_background">#F4F7FB</color>
</resources>
