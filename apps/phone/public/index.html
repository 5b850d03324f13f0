<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#000000" />
    <link rel="manifest" href="/app/manifest.webmanifest" />
    <link rel="icon" href="/app/icon.svg" />
    <link rel="apple-touch-icon" href="/app/home-screen.png" />
    <title>Shootday</title>
    <style>
      /* Black until the app knows its theme, so that a night set never sees a white flash. */
      html, body, #root { height: 100%; margin: 0; }
      body { overflow: hidden; overscroll-behavior: none; background: #000; -webkit-tap-highlight-color: transparent; }
      #root { display: flex; }
      /* In the app's own typeface, which the browser then loads while it waits for the app. */
      #root:empty::before {
        content: "Shootday"; margin: auto; color: #aab0bb;
        font: 700 24px -apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif;
      }
    </style>
    <script src="/app/load-locale.js" async></script>
  </head>
  <body>
    <noscript>Shootday needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
