<resources>
    <color name="app_background">#131313</color>
    <color name="app_primary">#415D43</color>
    <color name="app_accent">#709775</color>
    <color name="icon_bunny">#E39AA6</color>
    <color name="icon_mushi">#F2C869</color>
    <color name="icon_royal">#54428A</color>
</resources>
