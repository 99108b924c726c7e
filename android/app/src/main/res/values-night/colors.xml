<resources>
    <color name="ground">#0B0D10</color>
    <color name="ink">#F4F6F8</color>
</resources>
