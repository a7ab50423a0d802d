<?xml version="1.0" encoding="utf-8"?>
<!-- Overrides react-native-share's FileProvider paths, which cover the whole cache and Downloads. -->
<paths>
    <cache-path name="shared" path="shared/" />
</paths>
