<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{ title }} · {{ app_name }}</title>
    <style>
      body { margin: 0; padding: 32px 16px; color: #f4efe6; color-scheme: dark;
        background: linear-gradient(#5e3d22, #12100d 520px) no-repeat #12100d;
        font: 500 1rem/1.6 system-ui, sans-serif; overflow-wrap: anywhere; word-break: keep-all; }
      main { max-width: 640px; margin: auto; }
      header { display: flex; justify-content: space-between; }
      header, a { color: #ffa028; font-weight: 700; }
      h1 { margin: 8px 0; font-size: 1.75rem; }
      h2 { margin: 32px 0 8px; font-size: 1.25rem; }
      dl { margin: 0; padding: 4px 20px; background: #1e1a15; border: 1px solid #fff0dc29; border-radius: 24px; }
      dt { margin-top: 16px; font-weight: 700; }
      dd { margin: 2px 0 16px; }
      p, dd { color: #c4b9a5; }
    </style>
  </head>
  <body>
    <main>
      <header>
        {{ app_name }}
        {% if language == "ko" %}
        <a href="?language=en" lang="en">English</a>
        {% else %}
        <a href="?language=ko" lang="ko">한국어</a>
        {% endif %}
      </header>
      <h1>{{ title }}</h1>
      {% block content %}{% endblock %}
    </main>
  </body>
</html>
