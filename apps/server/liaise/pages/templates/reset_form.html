{% extends "base.html" %}
{% block title %}Choose a password{% endblock %}
{% block content %}
<h1>Choose a new password</h1>
<p>Saving it signs you out on every device.</p>
<form method="post">
  <input type="hidden" name="token" value="{{ token }}">
  <label>New password
    <input class="field" type="password" name="password" autocomplete="new-password" required minlength="{{ min_length }}" aria-describedby="hint" aria-invalid="{{ is_rejected | lower }}">
    <span id="hint" class="caption{% if is_rejected %} error{% endif %}">Use {{ min_length }} to {{ max_length }} characters.</span>
  </label>
  <button class="button" type="submit">Save password</button>
</form>
{% endblock %}
