<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Cloche</title>
    <link rel="icon" href="../../assets/logo.svg" />
    <link rel="stylesheet" href="./phone.css" />
  </head>
  <body>
    <div id="root"></div>
    <div class="system-bar status-bar" aria-hidden="true"></div>
    <div class="system-bar home-bar" aria-hidden="true"></div>
    <script type="module" src="./phone.tsx"></script>
  </body>
</html>
