<resources>
    <color name="bootsplash_background">#0F0F16</color>
    <color name="primary">#9AA6FF</color>
</resources>
