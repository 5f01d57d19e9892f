<resources>
    <color name="app_background">#131313</color>
    <color name="app_primary">#415D43</color>
    <color name="app_accent">#709775</color>
</resources>
