<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="accent">#0B7470</color>
    <color name="background">#F5F7FA</color>
    <color name="ic_launcher_background">#2F4B5E</color>
</resources>
