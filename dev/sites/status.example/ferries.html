<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <title>Saltby ferry times</title>
  <body style="margin: 20px; font: 17px/1.5 sans-serif">
    <h1>Saltby ferry times</h1>
    <p>
      The ferry leaves the staithe on the hour from eight until four, and returns from the point at
      half past. It does not run within ninety minutes of low water, or in winds above force six.
    </p>
    <p>Bicycles and dogs travel free. Pay the skipper on board, by card or in cash.</p>
    <img src="/counter.gif" width="1" height="1" alt="" />
  </body>
</html>
