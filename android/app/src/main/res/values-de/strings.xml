<resources>
    <string name="steps_privacy_title">Ihre Schritte</string>
    <string name="steps_privacy_text">Wenn Sie es erlauben, liest Ebbwell bei geöffneter App Ihre täglichen Schrittzahlen aus Health Connect. Es liest dort nichts anderes und schreibt nichts. Die Zahlen zeigen den Fortschritt bei Ihrem Schrittziel und werden in Ihrem Konto gesichert. Sie werden weder für Werbung genutzt noch weitergegeben. Den Zugriff können Sie jederzeit in den Einstellungen Ihres Telefons widerrufen. Bereits gespeicherte Zahlen bleiben in Ihrem Konto.</string>
</resources>
