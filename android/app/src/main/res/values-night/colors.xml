<resources>
    <color name="page">#080C16</color>
    <color name="accent">#94C23C</color>
</resources>
