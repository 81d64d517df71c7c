<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Roostline preview</title>
    <link rel="stylesheet" href="./fonts.css" />
    <link rel="stylesheet" href="./panel/panel.css" />
    <link rel="stylesheet" href="./panel/phoneFrame.css" />
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./panel/panelEntry.tsx"></script>
  </body>
</html>
