<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Tepore heater simulator</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="theme.css" />
    <link rel="stylesheet" href="page.css" />
    <link rel="stylesheet" href="heater.css" />
    <script type="module" src="page.js"></script>
  </head>
  <body>
    <header>
      <div>
        <h1>Heater simulator</h1>
        <p id="summary">Loading…</p>
      </div>
      <input id="search" type="search" placeholder="Search by name or serial" aria-label="Search" />
    </header>

    <section class="pairing">
      <p>In pairing mode <strong id="pairing-heater"></strong></p>
      <div id="new-heater" class="options" role="group" aria-label="Offer a new heater">
        <button value="radiator">New radiator</button>
        <button value="towel_rail">New towel rail</button>
        <button value="thermostat_ct">New thermostat</button>
      </div>
    </section>

    <main id="heaters"></main>

    <template id="heater-card">
      <article class="heater">
        <div class="heading">
          <div>
            <h2 data-text="name"></h2>
            <p data-text="nameplate"></p>
          </div>
          <span class="badge" data-text="status"></span>
        </div>

        <div class="panel">
          <div class="screen">
            <strong data-text="target"></strong>
            <span data-text="activity"></span>
          </div>
          <div class="keys">
            <button data-action="key" value='"minus"' aria-label="Lower">−</button>
            <button class="menu-key" aria-expanded="false">Menu</button>
            <button data-action="key" value='"plus"' aria-label="Raise">+</button>
          </div>
          <div class="menu" role="group" aria-label="Menu" hidden>
            <button data-action="mode" value='"comfort"'>Comfort</button>
            <button data-action="mode" value='"eco"'>Eco</button>
            <button data-action="mode" value='"antifrost"'>Anti-frost</button>
            <button data-action="mode" value='"off"'>Off</button>
            <button data-action="mode" value='"auto"'>Auto</button>
            <button data-action="pair" value="true">Pair</button>
          </div>
        </div>

        <p class="readings" data-text="readings"></p>

        <div class="controls">
          <span>Network</span>
          <div class="options" role="group" aria-label="Network">
            <button data-action="connect" value="true">Connected</button>
            <button data-action="dropEvents" value="true">Silent</button>
            <button data-action="disconnect" value="true">Disconnected</button>
          </div>
          <span>Commands</span>
          <div class="options" role="group" aria-label="Commands">
            <button data-action="delay" value="0">Accept</button>
            <button data-action="delay" value="3000">3 s late</button>
            <button data-action="delay" value="15000">15 s late</button>
            <button data-action="refuse" value="true">Refuse</button>
          </div>
          <span>Window</span>
          <div class="options" role="group" aria-label="Window">
            <button data-action="window" value="false">Closed</button>
            <button data-action="window" value="true">Open</button>
          </div>
          <span>Set room to</span>
          <div class="options" role="group" aria-label="Set room to">
            <button data-action="temperature" value="3">3 °C</button>
            <button data-action="temperature" value="16">16 °C</button>
            <button data-action="temperature" value="20">20 °C</button>
            <button data-action="temperature" value="25">25 °C</button>
          </div>
        </div>
      </article>
    </template>
  </body>
</html>
