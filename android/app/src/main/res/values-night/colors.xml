<resources>
    <color name="accent">#93C5FD</color>
    <color name="window_background">#0F172A</color>
</resources>
