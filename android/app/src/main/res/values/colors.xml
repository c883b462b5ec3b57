<resources>
    <color name="page">#F7F9FF</color>
    <color name="primary">#0051AE</color>
    <color name="launcher_background">#0F1214</color>
</resources>
