<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Warmside simulator</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/console.css" />
    <script type="module" src="/console.js"></script>
  </head>
  <body>
    <header>
      <div>
        <h1>Warmside simulator</h1>
        <p id="summary" class="muted">Loading…</p>
      </div>
      <label
        >Scenario
        <select id="scenario"></select
      ></label>
    </header>
    <p id="error" role="alert" hidden></p>
    <main>
      <div id="equipment" class="column">
        <div id="bodies" class="bodies"></div>
        <section>
          <h2>Circuits</h2>
          <div id="circuits" class="circuits"></div>
        </section>
        <section>
          <h2>Connect the app</h2>
          <dl id="login"></dl>
        </section>
        <section>
          <h2>Schedules <span id="slots" class="muted"></span></h2>
          <ul id="schedules"></ul>
        </section>
        <section>
          <h2>Latest writes</h2>
          <ul id="writes"></ul>
        </section>
      </div>
      <section>
        <h2>Faults</h2>
        <div class="actions">
          <button data-action="dropConnections">Drop connections</button>
          <button data-action="silenceConnections">Silence connections</button>
          <button data-action="reboot">Reboot the adapter</button>
        </div>
        <div id="faults" class="faults"></div>
      </section>
    </main>
  </body>
</html>
