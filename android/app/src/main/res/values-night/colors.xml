<resources>
    <color name="background">#040B11</color>
</resources>
