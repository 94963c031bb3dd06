<resources>
    <color name="app_accent">#22E4FF</color>
    <color name="app_background">#06090C</color>
</resources>
