<resources>
    <string name="app_name" translatable="false">Ebbwell</string>
    <string name="steps_privacy_title">Your steps</string>
    <string name="steps_privacy_text">If you allow it, Ebbwell reads your daily step totals from Health Connect while the app is open. It reads nothing else there and writes nothing. The totals show your progress towards your step goal and are backed up to your account. They are not used for advertising or passed on. You can withdraw access in your phone’s settings at any time. Totals already saved stay in your account.</string>
</resources>
