<resources>
    <color name="background">#f8fafc</color>
    <color name="brand">#2563eb</color>
    <color name="accent">#2563eb</color>
</resources>
