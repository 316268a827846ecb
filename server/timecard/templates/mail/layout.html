{#- The frame of every HTML email. Variables: language, heading, and optionally organization_name.
    Styles are inline and the layout is tables, because many mail clients support nothing else. -#}
<!doctype html>
<html lang="{{ language }}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light">
<title>{{ heading }}</title>
</head>
<body style="margin:0;background:#F5F6FA">
<table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="background:#F5F6FA">
<tr><td align="center" style="padding:24px 12px">
<table role="presentation" width="100%" cellpadding="0" cellspacing="0"
  style="max-width:560px;font-family:Poppins,'Segoe UI',Roboto,Helvetica,Arial,sans-serif;font-size:15px;line-height:1.5;color:#2E2929;overflow-wrap:anywhere">
<tr><td style="padding:24px;background:#006EC2;border-radius:16px 16px 0 0;color:#FFFFFF">
<div style="font-size:14px">{{ organization_name | default("Workforce Timecard") }}</div>
<h1 style="margin:4px 0 0;font-size:24px;line-height:1.25;font-weight:600">{{ heading }}</h1>
</td></tr>
<tr><td style="padding:24px;background:#FFFFFF;border:1px solid #E3E3ED;border-top:0;border-radius:0 0 16px 16px">
{% block content %}{% endblock %}
</td></tr>
<tr><td align="center" style="padding:16px 24px;font-size:13px;color:#5E5E5E">
{% block footer %}Workforce Timecard{% endblock %}
</td></tr>
</table>
</td></tr>
</table>
</body>
</html>
