<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="referrer" content="no-referrer" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        background: light-dark(#f8fafc, #0f172a);
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript>Growth Journal needs JavaScript.</noscript>
    <div id="root"></div>
    <script>
      addEventListener('load', () => navigator.serviceWorker?.register('/sw.js'));
    </script>
  </body>
</html>
