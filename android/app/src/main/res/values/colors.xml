<resources>
    <color name="brand">#283593</color>
</resources>
