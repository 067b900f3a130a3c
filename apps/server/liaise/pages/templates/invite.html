{% extends "base.html" %}
{% block title %}You're invited{% endblock %}
{% block content %}
<h1>Join <bdi>{{ invite.workspace_name }}</bdi></h1>
<p><bdi>{{ invite.inviter_name }}</bdi> invited you as a {{ invite.role }}. Sign in or sign up with <strong>{{ invite.email }}</strong> to accept.</p>
<a class="button" href="{{ app_link }}">Open in Liaise</a>
<p class="caption">Nothing happens? Install Liaise on your phone, then choose “Paste an invite link” and paste this:</p>
<p class="field link">{{ web_link }}</p>
<p class="caption">This invite expires on {{ invite.expires_at.day }} {{ invite.expires_at.strftime("%B %Y") }}.</p>
{% endblock %}
