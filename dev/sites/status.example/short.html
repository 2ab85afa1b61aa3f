<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <title>Harbour office</title>
  <body style="margin: 20px; font: 17px/1.5 sans-serif">
    <h1>Harbour office</h1>
    <p>Closed for lunch. Back at two.</p>
  </body>
</html>
