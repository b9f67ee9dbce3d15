<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/app/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/app/icon-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: var(--ground);
      }
      #root {
        display: flex;
      }
      #opening {
        flex: 1;
        display: grid;
        place-content: center;
        gap: 12px;
        padding: 24px;
        text-align: center;
        color: var(--onHeader);
        background: linear-gradient(135deg, var(--headerFrom), var(--headerTo));
      }
      #opening h1 {
        font:
          2rem Georgia,
          serif;
      }
    </style>
  </head>
  <body>
    <div id="root">
      <main id="opening">
        <h1>Truck Driver Social</h1>
        <p>Opening…</p>
        <noscript>Turn on JavaScript to use the app.</noscript>
      </main>
    </div>
  </body>
</html>
