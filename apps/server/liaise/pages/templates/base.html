<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="robots" content="noindex">
  <title>{% block title %}{% endblock %} · Liaise</title>
  <style nonce="{{ style_nonce }}">{% include "page.css" %}</style>
</head>
<body>
  <main>
    <p class="brand">Liaise</p>
    <div class="card">{% block content %}{% endblock %}</div>
  </main>
</body>
</html>
