<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Cloche preview</title>
    <link rel="icon" href="../../assets/logo.svg" />
    <link rel="stylesheet" href="./frame.css" />
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./frame.tsx"></script>
  </body>
</html>
