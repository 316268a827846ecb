from timecard.mail.smtp import send_mail


def test_non_ascii_text_survives_delivery(app, smtp_server):
    with app.app_context():
        send_mail("jose@example.com", "Tu código", "Hola, José Muñoz")

    [message] = smtp_server.messages
    assert (message["To"], message["Subject"]) == ("jose@example.com", "Tu código")
    assert message.get_content().strip() == "Hola, José Muñoz"
