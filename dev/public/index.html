<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <title>Pagefold browser build</title>
  <link rel="icon" href="data:," />
  <style>
    :root {
      color-scheme: light dark;
      accent-color: #4f46e5;
    }
    body {
      display: flex;
      flex-wrap: wrap;
      align-items: center;
      justify-content: center;
      gap: 32px;
      min-height: 100dvh;
      margin: 0;
      background: light-dark(#e6eaf1, #1b1b20);
      font:
        15px/1.4 system-ui,
        sans-serif;
    }
    iframe {
      width: 100vw;
      height: 100dvh;
      border: 0;
      background: light-dark(#f8fafc, #000);
    }
    aside,
    form {
      display: grid;
      gap: 8px;
    }
    aside {
      width: 300px;
      gap: 20px;
      padding: 24px;
      border-radius: 20px;
      background: light-dark(#fff, #2e2e36);
    }
    h1,
    p {
      margin: 0;
    }
    h1 {
      font-size: 20px;
    }
    input,
    button {
      min-width: 0;
      font: inherit;
    }
    input[type='text'],
    button {
      padding: 8px;
    }
    @media (min-width: 780px) {
      iframe {
        width: 390px;
        height: min(844px, 100dvh - 32px);
        box-sizing: border-box;
        padding-top: 12px;
        border-radius: 24px;
        box-shadow: 0 6px 20px #0f172a22;
      }
    }
  </style>
  <iframe title="Pagefold" src="/app.html"></iframe>
  <aside>
    <h1>Simulated phone</h1>
    <p>The app's own code, with stand-ins for the phone's web view, printer and storage.</p>
    <form id="share-form">
      <label for="shared-text">Link or text from another app</label>
      <input id="shared-text" type="text" list="fixture-urls" required />
      <datalist id="fixture-urls"></datalist>
      <button>Share with Pagefold</button>
    </form>
    <form>
      <label for="shared-file">Open a file with Pagefold</label>
      <input id="shared-file" type="file" />
    </form>
    <form>
      <label><input id="airplane-mode" type="checkbox" /> Airplane mode</label>
      <label><input id="disk-full" type="checkbox" /> Storage is full</label>
    </form>
  </aside>
  <script type="module" src="/scripts/simulator.js"></script>
</html>
