<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>How salt marshes hold back the sea</title>
    <meta name="author" content="Marit Okafor" />
    <meta property="og:site_name" content="Field Notes" />
    <meta property="article:published_time" content="2027-01-06T12:00:00Z" />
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
          <h1>How salt marshes hold back the sea</h1>
          <p class="byline">By Marit Okafor · 6 January 2027</p>

          <figure>
            <img
              src="/images/marsh.svg"
              width="1200"
              height="630"
              alt="A creek winding through a salt marsh"
            />
            <figcaption>The main creek at Saltby, an hour after high water.</figcaption>
          </figure>
          <p>
            Twice a day the sea walks into the marsh at Saltby, and twice a day it walks out again,
            a little slower than it came. What it leaves behind is a film of silt no thicker than a
            sheet of paper.
          </p>
          <p>
            Over a century those sheets add up. The marsh has risen almost half a metre since the
            first survey, keeping pace with the water while the concrete wall behind it has been
            rebuilt three times.
          </p>
          <p>
            The work is done by the plants. Cordgrass and sea purslane bend with each wave and take
            a little of its energy, so a storm surge that meets the outer edge at chest height
            reaches the village as a ripple.
          </p>
          <h2>Letting the water back in</h2>
          <p>
            In 2019 the parish cut two gaps in the old embankment and let the tide take back forty
            hectares of barley. Samphire arrived the first summer. By the third, the drainage
            ditches had begun to wander, and redshank were nesting where the combine used to turn.
          </p>
          <p>
            Not everyone was pleased. Families who had spent generations keeping the sea out were
            being asked to invite it in, and the meeting in the village hall ran until midnight.
            What settled it was the bill: a new wall would have cost nine times as much, and needed
            replacing within forty years.
          </p>
          <blockquote>
            “A wall is at its best on the day you finish it. A marsh gets better every year.”
          </blockquote>
          <div class="advert">
            <div><small>Advertisement</small> Binoculars for every budget</div>
            <a href="https://shop.example/">See the range</a>
          </div>
          <h2>Measuring a wave</h2>
          <p>
            Five pressure sensors now stand in a line from the mudflat to the foot of the bank. Each
            records the height of the water four times a second, and once a month the warden wades
            out to collect their memory cards.
          </p>
          <figure>
            <img
              src="/images/waves.svg"
              width="1200"
              height="540"
              loading="lazy"
              alt="A bar chart in which wave height falls with distance"
            />
            <figcaption>Wave height by distance from the edge of the marsh.</figcaption>
          </figure>
          <p>
            The first forty metres do most of the work. Beyond them the gains are smaller, but they
            matter on the handful of nights each winter when a spring tide and a northerly gale
            arrive together. Anyone can see those nights coming with
            <a href="/coast/tide-tables">a tide table</a> and a forecast.
          </p>
          <table>
            <thead>
              <tr>
                <th>Year</th>
                <th>Plant cover</th>
                <th>Silt gained</th>
              </tr>
            </thead>
            <tbody>
              <tr>
                <td>2020</td>
                <td>12%</td>
                <td>31 mm</td>
              </tr>
              <tr>
                <td>2023</td>
                <td>58%</td>
                <td>94 mm</td>
              </tr>
              <tr>
                <td>2026</td>
                <td>86%</td>
                <td>142 mm</td>
              </tr>
            </tbody>
          </table>
          <h2>Room to move</h2>
          <p>
            A marsh can climb only as fast as the sea brings it mud. Where the water rises faster,
            the plants retreat inland, and if they meet a wall they have nowhere left to go.
            Engineers call this coastal squeeze, and it has already taken a fifth of the marsh on
            this coast.
          </p>
          <p>
            Three neighbouring parishes are now walking their own embankments with maps. At Saltby
            the tide is on its way out again, and the marsh is one sheet of paper higher than it was
            this morning.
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
