{% extends "mail/layout.html" %}
{% block content %}
<p style="margin:0">{{ introduction }}</p>
{% if rows %}
<table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="margin:20px 0;border-bottom:1px solid #E3E3ED">
{% for row in rows %}
<tr>
<td width="72" valign="top" style="padding:12px 0;border-top:1px solid #E3E3ED">
<div style="width:72px;padding:6px 0;background:#E3F0FB;border-radius:12px;color:#0062AD;line-height:1.3;text-align:center">
<div style="font-size:12px">{{ row.weekday }}</div>
<div style="font-weight:600">{{ row.month_day }}</div>
</div>
</td>
<td style="padding:12px 0 12px 16px;border-top:1px solid #E3E3ED">
<div style="font-size:16px;font-weight:600">{{ row.times }}</div>
{% if row.job_name %}
<div style="font-size:14px;color:#5E5E5E">{{ row.job_name }}</div>
{% endif %}
{% if row.is_overnight %}
<div style="display:inline-block;margin-top:4px;padding:2px 10px;background:#FFF1DC;border-radius:12px;color:#8A5300;font-size:12px;font-weight:500">{{ overnight }}</div>
{% endif %}
</td>
</tr>
{% endfor %}
</table>
<p style="margin:0;font-size:14px;color:#5E5E5E">{{ calendar_notice }}</p>
{% endif %}
{% endblock %}
