<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Receipt for order 48213</title>
    <style>
      @font-face {
        font-family: Shop;
        src: url(/fonts/inter/inter-latin-400-normal.woff2);
      }
      @font-face {
        font-family: Shop;
        font-weight: 700;
        src: url(/fonts/inter/inter-latin-700-normal.woff2);
      }
      body {
        margin: 0;
        color: #292018;
        font:
          15px/1.5 Shop,
          sans-serif;
      }
      header {
        padding: 20px;
        color: #fff;
        background: #8a3d12;
        font-size: 20px;
        font-weight: 700;
      }
      main {
        padding: 8px 20px 80px;
      }
      table {
        width: 100%;
        margin: 24px 0;
        border-collapse: collapse;
      }
      th,
      td {
        padding: 10px 0;
        border-bottom: 1px solid #e8ded4;
        text-align: right;
      }
      tr > :first-child {
        text-align: left;
      }
      address {
        font-style: normal;
      }
      .cookie-banner {
        position: fixed;
        inset: auto 0 0;
        padding: 14px 20px;
        color: #fff;
        background: #292018;
      }
    </style>
  </head>
  <body>
    <header>Harbour Outfitters</header>
    <main>
      <h1>Receipt for order 48213</h1>
      <p>Paid on 4 January 2027 with the card ending 0417. Thank you, Alex.</p>
      <table>
        <tr>
          <th>Item</th>
          <th>Qty</th>
          <th>Price</th>
        </tr>
        <tr>
          <td>Fell winter boots, size 42</td>
          <td>1</td>
          <td>£98.00</td>
        </tr>
        <tr>
          <td>Merino walking socks</td>
          <td>2</td>
          <td>£29.00</td>
        </tr>
        <tr>
          <td>Steel flask, 750 ml</td>
          <td>1</td>
          <td>£23.00</td>
        </tr>
        <tr>
          <th colspan="2">Total, including £25.00 VAT</th>
          <th>£150.00</th>
        </tr>
      </table>
      <h2>Delivery</h2>
      <address>Alex Rowan<br />14 Staithe Lane<br />Saltby SB2 4QT</address>
      <p>You can return unworn items within 30 days. Keep this receipt as proof of purchase.</p>
    </main>
    <div class="cookie-banner">
      We use cookies to remember your basket.
      <button onclick="this.parentElement.remove()">Accept</button>
    </div>
  </body>
</html>
