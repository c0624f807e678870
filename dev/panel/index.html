<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="stylesheet" href="/panel.css" />
    <title>Lotseal preview</title>
  </head>
  <body>
    <iframe title="Lotseal" src="/app/"></iframe>
    <main id="panel"></main>
  </body>
</html>
