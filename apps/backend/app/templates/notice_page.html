{% extends "card_layout.html" %}
{% block content %}
<p style="margin:0; color:#5B6B80;">{{ text }}</p>
{% endblock %}
