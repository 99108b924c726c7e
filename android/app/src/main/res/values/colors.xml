<resources>
    <color name="plate">#FFD400</color>
    <color name="ground">#EEF0F2</color>
    <color name="ink">#0E1116</color>
</resources>
