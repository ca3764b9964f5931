{% extends "layout.html" %}
{% block title %}Pick an account{% endblock %}
{% block content %}
<p>to continue to Clearday</p>
<form method="post">
  {% for account in accounts %}
  <button class="account" name="email" value="{{ account.email }}" aria-label="{{ account.email }}">
    <span class="avatar">{{ account.display_name.split()[:2] | map("first") | join }}</span>
    <span>
      {{ account.display_name }}
      <small>{{ account.email }}</small>
      <small>{{ account.picker_note or "" }}</small>
    </span>
  </button>
  {% endfor %}
</form>
<form method="post">
  <label for="email">Email address</label>
  <div class="row">
    <input id="email" name="email" type="email" placeholder="name@example.com" required />
    <button class="primary">Next</button>
  </div>
</form>
{% endblock %}
