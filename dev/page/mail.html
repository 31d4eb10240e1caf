<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Salver mail inbox</title>
    <link rel="icon" href="/mark.svg" />
    <link rel="stylesheet" href="/style.css" />
    <script type="module" src="/mailPage.js"></script>
  </head>
  <body>
    <header>
      <h1 class="row"><img src="/mark.svg" alt="" /> Mail inbox</h1>
      <span class="muted">All mail that the server has sent since it started. None is delivered.</span>
      <a href="/">Dev page</a>
    </header>
    <main>
      <nav id="messages" aria-label="Messages"><p id="empty" class="muted">No mail yet.</p></nav>
      <iframe title="Message" sandbox="allow-popups allow-popups-to-escape-sandbox"></iframe>
    </main>
    <template id="message">
      <button><b></b><span class="muted"></span></button>
    </template>
  </body>
</html>
