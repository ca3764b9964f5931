{% extends "layout.html" %}
{% block title %}Returning to Clearday{% endblock %}
{% block content %}
<form method="post" action="{{ redirect_uri }}">
  {% for name, value in parameters.items() %}
  <input type="hidden" name="{{ name }}" value="{{ value }}" />
  {% endfor %}
  <noscript><button class="primary">Continue</button></noscript>
</form>
<script>document.forms[0].submit();</script>
{% endblock %}
