<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="accent">#63D2C9</color>
    <color name="background">#0F171E</color>
</resources>
