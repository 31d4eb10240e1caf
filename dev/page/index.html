<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Salver dev page</title>
    <link rel="icon" href="/mark.svg" />
    <link rel="stylesheet" href="/style.css" />
    <script type="module" src="/devPage.js"></script>
  </head>
  <body>
    <header>
      <h1 class="row"><img src="/mark.svg" alt="" /> Dev page</h1>
      <div class="row" role="group" aria-label="Clock">
        <span class="muted">Server and app clock</span>
        <output id="clock" aria-live="off"></output>
        <button data-minutes="15">+15 min</button>
        <button data-minutes="60">+1 h</button>
        <button data-minutes="720">+12 h</button>
        <button data-minutes="1440">+1 day</button>
        <button id="reset-clock">Real time</button>
      </div>
      <a id="mail" href="/mail" target="_blank">Mail inbox</a>
      <div class="row">
        <label class="row"><span class="muted">Shift</span> <select id="shift"></select></label>
        <button data-shift-time="startsAt">Go to its start</button>
        <button data-shift-time="endsAt">Go to its end</button>
      </div>
      <label class="row">
        <span class="muted">Phones and other tabs</span>
        <select data-device="default"></select>
      </label>
      <button id="add-device">Add a device</button>
      <span id="error" role="alert"></span>
    </header>
    <main></main>
    <template id="device">
      <section class="device">
        <div class="row">
          <h2></h2>
          <select aria-label="Position"></select>
          <button>Close</button>
        </div>
        <iframe allow="geolocation; clipboard-write"></iframe>
      </section>
    </template>
  </body>
</html>
