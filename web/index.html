<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#000000" />
    <meta name="description" content="Music that keeps your tempo" />
    <link rel="icon" href="/logo.svg" />
    <title>Instep</title>
  </head>
  <body>
    <div id="root">
      <img class="splash" src="/logo.svg" alt="Instep" width="96" height="96" />
    </div>
    <script type="module" src="./index.tsx"></script>
  </body>
</html>
