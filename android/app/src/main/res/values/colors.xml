<resources>
    <color name="brand">#006EC2</color>
    <color name="background">#F5F6FA</color>
</resources>
