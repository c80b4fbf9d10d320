<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Call as a patient · Telepsych demo</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/demo/page.css" />
    <link rel="stylesheet" href="/demo/call.css" />
    <script type="module" src="/demo/call.js"></script>
  </head>
  <body>
    <header>
      <h1>Call as a patient</h1>
      <p>A real call with the provider's app. On one computer, use headphones or mute one side.</p>
      <nav>
        <a href="/demo/">Demo page</a>
        <a href="/app/" target="_blank">Open the app</a>
      </nav>
    </header>
    <main>
      <section id="call">
        <div id="lobby">
          <label for="session">Session</label>
          <select id="session"></select>
          <div class="row">
            <button id="join" class="main">Join</button>
            <button id="reload">Refresh list</button>
          </div>
        </div>
        <div id="room" hidden>
          <div class="stage">
            <video id="remote" aria-label="The provider" autoplay playsinline></video>
            <video id="own" aria-label="You" autoplay playsinline muted></video>
          </div>
          <p id="provider-state" aria-live="polite"></p>
          <div class="row">
            <button id="mute">Mute</button>
            <button id="camera">Stop camera</button>
            <button id="leave" class="main">Leave</button>
          </div>
        </div>
        <div role="status"></div>
      </section>
    </main>
  </body>
</html>
