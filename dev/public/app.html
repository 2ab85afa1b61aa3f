<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
  <title>Pagefold</title>
  <link rel="icon" href="data:," />
  <style>
    html,
    body,
    #root {
      height: 100%;
      margin: 0;
      overflow: hidden;
    }
    #root {
      display: flex;
    }
    /* A phone draws no scrollbar track and no focus ring around a field. */
    * {
      scrollbar-width: none;
    }
    input,
    textarea {
      outline: none;
    }
  </style>
  <div id="root">
    <p style="margin: auto; color: gray; font: 15px system-ui">Bundling the app…</p>
  </div>
  <script src="/app.js"></script>
</html>
