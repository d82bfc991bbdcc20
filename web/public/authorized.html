<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Instep</title>
    <link rel="stylesheet" href="/page.css" />
    <script src="/authorized.js"></script>
  </head>
  <body>
    <main class="prompt">
      <header>
        <img src="/logo.svg" alt="Instep" width="72" height="72" />
        <p>You can close this window and return to Instep.</p>
      </header>
    </main>
  </body>
</html>
