<resources>
    <color name="accent">#F7C645</color>
    <color name="surface">#FFFFFF</color>
    <color name="control">#846000</color>
</resources>
