<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Telepsych demo</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/demo/page.css" />
    <script type="module" src="/demo/page.js"></script>
  </head>
  <body>
    <header>
      <h1>Telepsych demo</h1>
      <p>This page plays the world outside the provider's app. Everyone in it is invented.</p>
      <nav>
        <a href="/app/" target="_blank">Open the app</a>
        <a href="/demo/call.html" target="_blank">Call as a patient</a>
        <a href="/demo/chat.html" target="_blank">Chat as a patient</a>
        <a href="/demo/licence" download="sample-licence.pdf">Sample licence PDF</a>
      </nav>
    </header>
    <main>
      <section id="accounts">
        <h2>Sign-ins</h2>
        <div role="status"></div>
      </section>
      <section id="clock">
        <h2>Clock</h2>
        <p>The clock only moves forward. A jump during a call counts as call time.</p>
        <p><strong id="now"></strong></p>
        <div class="row">
          <button data-seconds="300">+5 minutes</button>
          <button data-seconds="660">+11 minutes</button>
          <button data-seconds="1800">+30 minutes</button>
          <button data-seconds="86400">+1 day</button>
          <button data-seconds="604800">+7 days</button>
        </div>
        <div role="status"></div>
      </section>
      <section id="booking">
        <h2>Book and pay as a patient</h2>
        <p>These patients join the call by themselves when the provider does.</p>
        <label for="provider">Provider</label>
        <select id="provider"></select>
        <label for="patient">Patient</label>
        <select id="patient"></select>
        <label for="slot">Open slot</label>
        <select id="slot"></select>
        <div class="row">
          <button id="book" class="main">Book and pay</button>
          <button id="book-now">Start one in 5 minutes</button>
          <button id="reload">Refresh lists</button>
        </div>
        <div role="status"></div>
      </section>
      <section id="bank">
        <h2>Settle payouts as the bank</h2>
        <div id="payouts"></div>
        <button id="check-payouts">Check for payouts</button>
        <div role="status"></div>
      </section>
      <section id="checks">
        <h2>Acceptance checks</h2>
        <p>Each button makes new accounts at the check's starting point.</p>
        <div class="row"></div>
        <div role="status"></div>
      </section>
      <section id="deletions">
        <h2>Deletion requests</h2>
        <button>List the requests</button>
        <div role="status"></div>
      </section>
      <section id="mail">
        <h2>Sent mail</h2>
        <button>Check for mail</button>
        <div role="status"></div>
      </section>
    </main>
  </body>
</html>
