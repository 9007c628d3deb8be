<resources>
    <color name="bootsplash_background">#0d112b</color>
    <color name="launcher_background">#94C23C</color>
    <color name="page">#F8F9FC</color>
    <color name="accent">#354088</color>
</resources>
