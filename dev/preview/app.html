<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta
      http-equiv="Content-Security-Policy"
      content="default-src 'self' http://localhost:* data: blob: 'unsafe-inline' 'unsafe-eval'" />
    <link rel="icon" href="./favicon.svg" />
    <title>Voltagora</title>
    <style>
      /* The launch screen, until the modules have loaded. */
      #app:empty {
        position: fixed;
        inset: 0;
        background: url('./favicon.svg') center / 96px no-repeat;
      }
    </style>
  </head>
  <body>
    <div id="app"></div>
    <div id="system-ui"></div>
    <script type="module" src="./appEntry.tsx"></script>
  </body>
</html>
