<resources>
    <color name="brand">#1E5BAC</color>
    <color name="accent">#1E5BAC</color>
    <color name="page">#F5F7FF</color>
</resources>
