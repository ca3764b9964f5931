{# Outlook's own markup, which mail clients recognize and collapse as quoted history. -#}
<div id="appendonsend"></div>
<hr>
<div id="divRplyFwdMsg">
{%- for name, value in headers.items() if value %}
<b>{{ name }}:</b> {{ value }}<br>
{%- endfor %}
</div>
<br>
<div>{{ body_html | safe }}</div>
