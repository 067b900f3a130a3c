{% extends "base.html" %}
{% block title %}Password saved{% endblock %}
{% block content %}
<h1>Your password is saved</h1>
<p>Sign in with it in the app. If you're asked for the server, enter:</p>
<p class="field link">{{ server_url }}</p>
<a class="button" href="liaise://">Open Liaise</a>
{% endblock %}
