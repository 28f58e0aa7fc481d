<resources>
    <color name="accent">#6AA5F5</color>
    <color name="page">#0B1220</color>
</resources>
