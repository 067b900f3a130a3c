{% extends "base.html" %}
{% set heading, advice = {
  "invite_not_found": ("This invite link doesn't work", "It may be incomplete, or a newer link has replaced it. Use the latest one you received, or ask for a new invite."),
  "invite_expired": ("This invite has expired", "Ask the person who invited you to send it again."),
  "invite_used": ("This invite has already been accepted", "Open Liaise and sign in to find the workspace."),
  "invite_declined": ("This invite was declined", "Changed your mind? Ask the person who invited you for a new one."),
  "invite_revoked": ("This invite was withdrawn", "Use the latest invite you received, or ask for a new one."),
  "invalid_reset_token": ("This reset link no longer works", "It has expired, been used or been replaced. Choose “Forgot password” in Liaise to get a new one."),
  "rate_limited": ("Too many attempts", "Wait an hour, then open the link again."),
}[code] %}
{% block title %}{{ heading }}{% endblock %}
{% block content %}
<h1>{{ heading }}</h1>
<p>{{ advice }}</p>
{% endblock %}
