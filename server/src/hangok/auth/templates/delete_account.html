<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{ text.title }} · {{ text.app_name }}</title>
    <style>
      * { box-sizing: border-box; }
      body { margin: 0; padding: 12vh 16px 32px; min-height: 100vh; color: #f4efe6; color-scheme: dark;
        background: linear-gradient(#5e3d22, #12100d 520px); font: 500 1rem/1.5 system-ui, sans-serif;
        overflow-wrap: anywhere; word-break: keep-all; }
      main { max-width: 420px; margin: auto; padding: 24px; background: #1e1a15; border: 1px solid #fff0dc29; border-radius: 30px; }
      header, a { color: #ffa028; font-weight: 700; }
      h1 { margin: 4px 0 0; font-size: 1.5rem; }
      p, label { display: block; margin: 8px 0; color: #c4b9a5; }
      form { margin-top: 20px; }
      input, button { width: 100%; min-height: 52px; padding: 0 16px; border-radius: 18px; font: inherit; }
      input { color: inherit; background: #12100d; border: 1px solid #fff0dc66; }
      button { margin-top: 12px; color: #241705; background: #ffa028; border: 0; font-weight: 800; cursor: pointer; }
      a { display: block; margin-top: 8px; padding: 10px; text-align: center; }
      [role='alert'] { color: #ff8a70; }
    </style>
  </head>
  <body>
    <main>
      <header>{{ text.app_name }}</header>
      {% if step == "deleted" %}
      <h1>{{ text.deleted_title }}</h1>
      <p>{{ text.deleted_message.format(email=email) }}</p>
      {% else %}
      <h1>{{ text.title }}</h1>
      <p>{{ text.introduction }}</p>
      {% if step == "email" %}
      <form method="post" action="delete">
        <label for="email">{{ text.email_label }}</label>
        <input id="email" name="email" type="email" aria-label="{{ text.email_label }}" value="{{ email }}" autocomplete="email" required />
        {% if error_message %}
        <p role="alert">{{ error_message }}</p>
        {% endif %}
        <button>{{ text.send_code }}</button>
      </form>
      {% else %}
      <form method="post" action="confirm-deletion">
        <input name="email" type="hidden" value="{{ email }}" />
        <label for="code">{{ text.code_label.format(email=email) }}</label>
        <input id="code" name="code" inputmode="numeric" autocomplete="one-time-code" required />
        {% if error_message %}
        <p role="alert">{{ error_message }}</p>
        {% endif %}
        <button>{{ text.delete_account }}</button>
      </form>
      <a href="delete">{{ text.restart }}</a>
      {% endif %} {% endif %}
    </main>
  </body>
</html>
