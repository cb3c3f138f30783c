<!doctype html>
<html lang="tr">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Netrota</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./fonts.css" />
    <style>
      * {
        scrollbar-width: none;
      }
      body {
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
        height: 100dvh;
        overflow: clip;
      }
    </style>
  </head>
  <body>
    <script type="module" src="./app.tsx"></script>
  </body>
</html>
