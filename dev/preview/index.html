<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="./favicon.svg" />
    <title>Voltagora preview</title>
  </head>
  <body>
    <div id="panel">Starting the preview…</div>
    <script type="module" src="./panelEntry.tsx"></script>
  </body>
</html>
