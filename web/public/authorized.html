<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Instep</title>
    <style>
      body {
        display: grid;
        place-content: center;
        justify-items: center;
        min-height: 100dvh;
        margin: 0;
        background: #000;
        color: #a2abad;
        font:
          17px system-ui,
          sans-serif;
      }
    </style>
    <script src="/authorized.js"></script>
  </head>
  <body>
    <img src="/logo.svg" alt="Instep" width="72" height="72" />
    <p>You can close this window and return to Instep.</p>
  </body>
</html>
