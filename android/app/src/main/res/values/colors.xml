<resources>
    <color name="background">#12100D</color>
    <color name="primary">#FFA028</color>
    <color name="on_primary">#241705</color>
</resources>
