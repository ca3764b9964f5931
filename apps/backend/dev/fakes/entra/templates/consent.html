{% extends "layout.html" %}
{% block title %}Permissions requested{% endblock %}
{% block content %}
<p>{{ account.email }}</p>
<strong>Clearday would like to{% if is_admin_consent %}, for your whole organization{% endif %}:</strong>
<ul>
  {% for permission in permissions %}
  <li>{{ permission }}</li>
  {% endfor %}
  <li>Keep the access that you give it</li>
</ul>
<form method="post" class="row">
  <input type="hidden" name="email" value="{{ account.email }}" />
  <button class="wide" name="decision" value="cancel">Cancel</button>
  <button class="wide primary" name="decision" value="accept">Accept</button>
</form>
<form method="post"><button class="link">Use another account</button></form>
{% endblock %}
