<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Findmark preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./shell/phone.css" />
    <link rel="stylesheet" href="./shell/controlPanel.css" />
  </head>
  <body>
    <div id="app"></div>
    <div id="system-bars"></div>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
