<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>{% block title %}{% endblock %}</title>
    <style>
      :root {
        color-scheme: light dark;
        --background: light-dark(#f1f5f9, #1a1a1a);
        --card: light-dark(#ffffff, #262626);
        --border: light-dark(#e2e8f0, #3a3a3a);
        --muted: light-dark(#5b6b80, #a3b1c4);
        --tint: light-dark(#e6f4ff, #12324d);
        --link: light-dark(#0066b3, #6cb9f7);
      }
      * { box-sizing: border-box; }
      body { margin: 0; padding: 24px 16px; background: var(--background); font: 15px/22px system-ui, sans-serif; }
      main { max-width: 420px; margin: 0 auto; padding: 24px; border: 1px solid var(--border); border-radius: 16px; background: var(--card); }
      h1 { margin: 12px 0 4px; font-size: 24px; line-height: 32px; }
      p { margin: 0 0 16px; color: var(--muted); overflow-wrap: anywhere; }
      ul { margin: 0 0 24px; padding: 0; list-style: none; }
      li { padding: 12px 0; border-bottom: 1px solid var(--border); }
      li::before { content: "✓"; margin-right: 12px; color: var(--link); }
      label { display: block; margin: 20px 0 8px; font-weight: 600; }
      input, button { min-height: 44px; padding: 8px 16px; border: 1px solid var(--border); border-radius: 8px; background: none; color: inherit; font: inherit; }
      input { flex: 1; min-width: 0; }
      button { font-weight: 600; cursor: pointer; }
      button:hover { background: var(--tint); }
      .badge { padding: 4px 10px; border-radius: 12px; background: var(--tint); color: var(--link); font-size: 12px; font-weight: 600; }
      .row { display: flex; gap: 8px; }
      .wide { flex: 1; }
      .primary, .primary:hover { border-color: #0072d1; background: #0072d1; color: #ffffff; }
      .link { width: 100%; margin-top: 8px; border: 0; color: var(--link); }
      .account { display: flex; gap: 12px; align-items: center; width: 100%; padding: 8px; border: 0; text-align: left; overflow-wrap: anywhere; }
      .account small { display: block; color: var(--muted); font-size: 13px; font-weight: 400; line-height: 18px; }
      .avatar { display: grid; flex: none; place-items: center; width: 40px; height: 40px; border-radius: 50%; background: var(--tint); color: var(--link); }
    </style>
  </head>
  <body>
    <main>
      <span class="badge">Simulated work account</span>
      <h1>{{ self.title() }}</h1>
      {% block content %}{% endblock %}
    </main>
  </body>
</html>
