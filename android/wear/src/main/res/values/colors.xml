<resources>
    <color name="accent">#7FD6D6</color>
    <color name="on_accent">#03201F</color>
</resources>
