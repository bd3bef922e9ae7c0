<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Threefold</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./app.css" />
  </head>
  <body>
    <div id="root"></div>
    <div class="status-bar" aria-hidden="true">
      <span>9:41</span>
      <span class="status-icons">&#xf08be;&#xf05a9;&#xf0079;</span>
    </div>
    <div class="home-indicator"></div>
    <script type="module" src="./app.tsx"></script>
  </body>
</html>
