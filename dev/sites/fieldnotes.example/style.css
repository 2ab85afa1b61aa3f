@font-face {
  font-family: 'Field Serif';
  src: url(/fonts/source-serif-4/source-serif-4-latin-400-normal.woff2);
}
@font-face {
  font-family: 'Field Serif';
  font-weight: 700;
  src: url(/fonts/source-serif-4/source-serif-4-latin-700-normal.woff2);
}
@font-face {
  font-family: 'Field Sans';
  src: url(/fonts/inter/inter-latin-400-normal.woff2);
}
@font-face {
  font-family: 'Field Sans';
  font-weight: 700;
  src: url(/fonts/inter/inter-latin-600-normal.woff2);
}

body {
  margin: 0;
  color: #1c2220;
  background: #fff;
  font:
    18px/1.55 'Field Serif',
    serif;
}
a {
  color: #1f5c45;
}
img {
  display: block;
  width: 100%;
  height: auto;
  border-radius: 6px;
}
h1 {
  margin: 0;
  font-size: 30px;
  line-height: 1.15;
}
h2 {
  margin: 28px 0 8px;
  font-size: 22px;
  line-height: 1.25;
}
figure {
  margin: 16px 0;
}
blockquote {
  margin: 24px 0;
  padding-left: 16px;
  border-left: 3px solid #1f3d2e;
  font-size: 21px;
}
table {
  width: 100%;
  border-collapse: collapse;
  font:
    14px/1.4 'Field Sans',
    sans-serif;
}
th,
td {
  padding: 8px 4px;
  border-bottom: 1px solid #dde3dc;
  text-align: left;
}
figcaption,
.byline {
  margin: 8px 0;
  color: #5a655f;
  font:
    13px/1.4 'Field Sans',
    sans-serif;
}

.masthead {
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: 56px;
  padding: 0 18px;
  color: #fff;
  background: #1f3d2e;
  font-size: 22px;
  font-weight: 700;
}
.masthead svg {
  width: 22px;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
}
nav {
  display: flex;
  justify-content: space-between;
  padding: 12px 18px;
  border-bottom: 1px solid #dde3dc;
  font:
    14px 'Field Sans',
    sans-serif;
}
nav a,
.sidebar a {
  color: inherit;
  text-decoration: none;
}
nav a:first-child {
  font-weight: 700;
}
.advert {
  display: flex;
  align-items: center;
  justify-content: space-between;
  margin: 16px 0;
  padding: 12px 16px;
  border-radius: 6px;
  color: #5b3a0c;
  background: #fbefd5;
  font:
    700 15px/1.35 'Field Sans',
    sans-serif;
}
.advert small {
  display: block;
  font-weight: 400;
}
.advert a {
  padding: 8px 12px;
  border-radius: 4px;
  color: #fff;
  background: #5b3a0c;
  font-size: 12px;
  text-decoration: none;
}
.page {
  max-width: 1000px;
  margin: 0 auto;
  padding: 0 18px;
}
.sidebar {
  align-self: start;
  margin-bottom: 24px;
  padding: 14px 16px 4px;
  border-radius: 6px;
  background: #f1f5ef;
}
.sidebar h2 {
  margin: 0;
  font:
    700 14px 'Field Sans',
    sans-serif;
}
.sidebar ol {
  margin: 4px 0;
  padding-left: 20px;
  font-size: 16px;
}
.sidebar li {
  padding: 8px 0;
}
.sidebar li + li {
  border-top: 1px solid #dde3dc;
}
footer {
  padding: 24px 18px;
  color: #dfe9e2;
  background: #1f3d2e;
  font:
    13px 'Field Sans',
    sans-serif;
}

@media (min-width: 660px) {
  main {
    display: grid;
    grid-template-columns: minmax(0, 1fr) 190px;
    gap: 28px;
  }
  h1 {
    font-size: 38px;
  }
}
