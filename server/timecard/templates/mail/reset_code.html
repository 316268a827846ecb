{% extends "mail/layout.html" %}
{% block content %}
<p style="margin:0">{{ instruction }}</p>
<p style="margin:16px 0;padding:16px;background:#E3F0FB;border-radius:12px;color:#0062AD;font-size:32px;font-weight:600;letter-spacing:4px;text-align:center">{{ code }}</p>
<p style="margin:0;color:#5E5E5E">{{ notice }}</p>
{% endblock %}
