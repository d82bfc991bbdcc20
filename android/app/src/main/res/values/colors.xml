<resources>
    <color name="bootsplash_background">#000000</color>
    <color name="launcher_background">#12292A</color>
    <color name="outline">#5F9EA0</color>
</resources>
