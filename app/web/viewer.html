<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=5" />
    <link rel="icon" href="data:," />
    <title>Telepsych</title>
    <style>
      body {
        margin: 0;
        padding: 8px;
      }
      canvas,
      img {
        display: block;
        width: 100%;
        max-width: 900px;
        margin: 0 auto 8px;
        box-shadow: 0 1px 4px rgb(0 0 0 / 20%);
      }
    </style>
  </head>
  <body>
    <main tabindex="0"></main>
    <script type="module" src="./viewer.js"></script>
  </body>
</html>
