<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>A beginner’s guide to tide tables</title>
    <meta name="author" content="Tom Ashgrove" />
    <meta property="og:site_name" content="Field Notes" />
    <meta property="article:published_time" content="2026-12-18T12:00:00Z" />
    <link rel="stylesheet" href="/style.css" />
  </head>
  <body>
    <header class="masthead">
      <svg viewBox="0 0 24 24" aria-hidden="true"><path d="M4 6h16M4 12h16M4 18h16" /></svg>
      Field Notes
      <svg viewBox="0 0 24 24" aria-hidden="true">
        <circle cx="11" cy="11" r="7" />
        <path d="m21 21-5-5" />
      </svg>
    </header>
    <nav>
      <a href="/coast/salt-marshes">Coast</a>
      <a href="/rivers">Rivers</a>
      <a href="/woodland">Woodland</a>
      <a href="/wildlife">Wildlife</a>
      <a href="/walks">Walks</a>
    </nav>
    <div class="page">
      <div class="advert">
        <div><small>Advertisement</small> Winter boots, 30% off</div>
        <a href="https://shop.example/">Shop now</a>
      </div>
      <main>
        <article>
          <h1>A beginner’s guide to tide tables</h1>
          <p class="byline">By Tom Ashgrove · 18 December 2026</p>

          <p>
            A tide table looks like a railway timetable and is a good deal more reliable. Each line
            gives the time of high water and its height above chart datum, the level below which the
            sea almost never falls.
          </p>
          <p>
            High water comes about fifty minutes later every day. A day or two after the new and the
            full moon it is also at its highest: these are the spring tides, which cover the whole
            marsh and most of the coast path.
          </p>
          <h2>The rule of twelfths</h2>
          <p>
            The tide does not rise evenly. It gains one twelfth of its range in the first hour, two
            in the second and three in each of the middle hours. That is why a creek you stepped
            over at noon can be waist deep by two.
          </p>
          <p>
            Before you set out, download <a href="/downloads/tide-table.pdf">this month’s table</a>,
            check <a href="https://status.example/ferries">the ferry times</a> and fill a flask with
            <a href="http://oldrecipes.example/soup">lentil soup</a>.
          </p>
        </article>
        <aside class="sidebar">
          <h2>Most read</h2>
          <ol>
            <li><a href="/walks/winter">Ten winter walks that end at a pub</a></li>
            <li><a href="/wildlife/curlew">Why the curlew is leaving the moor</a></li>
            <li><a href="/coast/tide-tables">A beginner’s guide to tide tables</a></li>
          </ol>
        </aside>
      </main>
    </div>
    <footer>© 2027 Field Notes. Subscribe for a letter from the outdoors every Friday.</footer>
  </body>
</html>
