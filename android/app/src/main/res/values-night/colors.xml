<resources>
    <color name="background">#0f172a</color>
    <color name="accent">#60a5fa</color>
</resources>
