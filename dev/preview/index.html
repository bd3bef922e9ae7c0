<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Threefold preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./index.css" />
    <script>
      // A viewport too narrow for the frame and the panel shows the app alone.
      if (matchMedia('(max-width: 600px)').matches) {
        location.replace('/app.html');
      }
    </script>
  </head>
  <body>
    <iframe title="Threefold" src="/app.html"></iframe>
    <aside id="panel"></aside>
    <script type="module" src="./index.tsx"></script>
  </body>
</html>
