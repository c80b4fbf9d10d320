<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Telepsych demo: chat as a patient</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/demo/page.css" />
    <link rel="stylesheet" href="/demo/chat.css" />
    <script type="module" src="/demo/chat.js"></script>
  </head>
  <body>
    <header>
      <h1>Chat as a patient</h1>
      <p>This page plays the patient app. Sign in to the provider's app to answer.</p>
      <nav>
        <a href="/app/" target="_blank">Open the app</a>
        <a href="/demo/">Sign-ins and booking</a>
      </nav>
    </header>
    <main>
      <section id="history">
        <label for="provider">Provider</label>
        <select id="provider"></select>
        <label for="patient">Patient</label>
        <select id="patient"></select>
        <div id="messages" role="log" aria-label="Messages" tabindex="0"></div>
        <div role="status"></div>
      </section>
      <section id="composer">
        <label for="body">Message</label>
        <textarea id="body" dir="auto" rows="2"></textarea>
        <label for="file">Attachment (PDF or image, up to 10 MB)</label>
        <input id="file" type="file" accept="application/pdf,image/jpeg,image/png,image/webp" />
        <button id="send" class="main">Send</button>
        <div role="status"></div>
      </section>
    </main>
  </body>
</html>
