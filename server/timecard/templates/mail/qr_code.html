{% extends "mail/layout.html" %}
{% block content %}
<p style="margin:0">{{ instruction }}</p>
<p style="margin:20px 0;text-align:center">
<img src="cid:{{ image_content_id }}" alt="{{ heading }}" width="260" height="260"
  style="border:1px solid #E3E3ED;border-radius:16px">
</p>
<p style="margin:0;padding:12px 16px;background:#FFF1DC;border-radius:12px;color:#8A5300;font-size:14px">
{{ notice }}
</p>
{% endblock %}
