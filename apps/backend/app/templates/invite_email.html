{% extends "card_layout.html" %}
{% block content %}
<p style="margin:0 0 12px;">{{ introduction }}</p>
<p style="margin:0 0 20px; color:#5B6B80;">Clearday sorts your work inbox into what needs you and what can wait, and keeps your assistant and your notes beside it.</p>
<table role="presentation" width="100%" cellpadding="0" cellspacing="0" bgcolor="#E6F4FF" style="border-radius:12px; font-size:15px; line-height:22px;">
  <tr>
    <td width="20" valign="top" style="padding:16px 0 6px 16px; color:#0066B3; font-weight:700;">1</td>
    <td style="padding:16px 16px 6px 4px;">Install Clearday on your phone. Your IT team can tell you where to get it.</td>
  </tr>
  <tr>
    <td width="20" valign="top" style="padding:6px 0 16px 16px; color:#0066B3; font-weight:700;">2</td>
    <td style="padding:6px 16px 16px 4px;">Open it and sign in with your Microsoft work account, <strong>{{ email }}</strong>.</td>
  </tr>
</table>
<p style="margin:20px 0 0; color:#5B6B80; font-size:13px; line-height:20px;">This invitation expires on {{ expiry_date }}. If you weren’t expecting it, you can ignore this email.</p>
{% endblock %}
