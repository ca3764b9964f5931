{% extends "layout.html" %}
{% block title %}Need admin approval{% endblock %}
{% block content %}
<p>{{ account.email }}</p>
<p>Clearday needs permissions that only an administrator of your organization can grant.</p>
<form method="post" class="row">
  <input type="hidden" name="email" value="{{ account.email }}" />
  <button class="wide primary" name="decision" value="return_without_approval">Return to the application</button>
</form>
{% endblock %}
