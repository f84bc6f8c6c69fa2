<resources>
    <color name="surface">#0D0D0D</color>
    <color name="control">#F9D16C</color>
</resources>
