{# Tables and inline styles, because Outlook ignores most other CSS. #}
<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{{ title }}</title>
  </head>
  <body style="margin:0; background:#F1F5F9;">
    <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="background:#F1F5F9;">
      <tr>
        <td align="center" style="padding:32px 16px;">
          <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="max-width:520px; font-family:Poppins,'Segoe UI',Helvetica,Arial,sans-serif; color:#0A0A0A; overflow-wrap:anywhere;">
            <tr>
              <td bgcolor="#005299" style="padding:24px 28px; border-radius:16px 16px 0 0; border-bottom:4px solid #00E8C6; background-image:linear-gradient(135deg,#005299,#0072D1); color:#FFFFFF; font-size:22px; font-weight:700;">Clearday</td>
            </tr>
            <tr>
              <td bgcolor="#FFFFFF" style="padding:28px; border-radius:0 0 16px 16px; font-size:16px; line-height:24px;">
                <h1 style="margin:0 0 12px; font-size:24px; line-height:32px; font-weight:600;">{{ title }}</h1>
                {% block content %}{% endblock %}
              </td>
            </tr>
          </table>
        </td>
      </tr>
    </table>
  </body>
</html>
