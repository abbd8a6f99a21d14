<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, minimum-scale=1, maximum-scale=5" />
    <meta name="color-scheme" content="light dark" />
    <meta
      http-equiv="Content-Security-Policy"
      content="default-src file: blob: data:; script-src file: blob: 'wasm-unsafe-eval'; style-src 'unsafe-inline'" />
    <title>Document</title>
    <style>
      body {
        margin: 8px;
        background: #e2e8f0;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #0f172a;
        }
      }
      section {
        position: relative;
        margin-bottom: 8px;
        background: #fff;
      }
      canvas {
        position: absolute;
        width: 100%;
        height: 100%;
      }
    </style>
    <script type="module" src="viewer.js"></script>
  </head>
  <body></body>
</html>
