<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Fullflame dev console</title>
    <link rel="icon" href="/logo.svg" />
    <link rel="stylesheet" href="/console.css" />
    <script type="module" src="/main.js"></script>
  </head>
  <body>
    <header class="row">
      <img src="/logo.svg" alt="" width="48" height="48" />
      <div class="grow">
        <h1>Fullflame dev console</h1>
        <p class="detail">Stands in for the SMS gateway and the back office.</p>
      </div>
      <p id="connection" class="error" role="status"></p>
    </header>

    <main>
      <div>
        <section aria-labelledby="logins-title">
          <h2 id="logins-title">Test logins</h2>
          <ul id="logins" class="card"></ul>
          <template id="logins-item">
            <li class="row">
              <div class="grow">
                <p><b data-text="name"></b> <span class="badge" data-text="role"></span></p>
                <p class="digits" data-text="number"></p>
                <p class="detail" data-text="description"></p>
              </div>
              <a class="button" target="_blank" rel="noopener">Open app</a>
            </li>
          </template>
        </section>

        <section aria-labelledby="codes-title">
          <h2 id="codes-title">Codes received</h2>
          <ul id="codes" class="card messages" tabindex="0" aria-live="polite"></ul>
          <p class="card empty">Ask for a code in the app and it appears here.</p>
          <template id="codes-item">
            <li class="row">
              <div class="grow">
                <b data-text="name"></b>
                <p class="detail" data-text="detail"></p>
              </div>
              <p class="digits" data-text="code"></p>
            </li>
          </template>
        </section>

        <section aria-labelledby="pushes-title">
          <h2 id="pushes-title">Pushes sent</h2>
          <ul id="pushes" class="card messages" tabindex="0"></ul>
          <p class="card empty">Change a signed-in user’s booking to send one.</p>
          <template id="pushes-item">
            <li>
              <b data-text="title"></b>
              <p data-text="body"></p>
              <p class="detail" data-text="detail"></p>
            </li>
          </template>
        </section>
      </div>

      <section aria-labelledby="bookings-title">
        <h2 id="bookings-title">Open and failed bookings</h2>
        <ul id="bookings" class="card"></ul>
        <p class="card empty">Book gas in the app and the booking appears here.</p>
        <template id="bookings-item">
          <li>
            <form class="row">
              <div class="grow">
                <p>
                  <b data-text="title"></b>
                  <span class="badge" data-text="status"></span>
                  <span class="badge warning" data-text="warning"></span>
                </p>
                <p data-text="order"></p>
                <p class="detail" data-text="address"></p>
                <p class="detail" data-text="note"></p>
              </div>
              <div class="controls">
                <fieldset class="controls">
                  <label
                    >Driver
                    <select name="driverId"></select
                  ></label>
                  <label>Stop <input name="sequence" type="number" min="1" /></label>
                  <label>Date <input name="scheduledDate" type="date" /></label>
                </fieldset>
                <button type="button" class="button primary" value="confirm">Confirm</button>
                <button type="button" class="button primary" value="assign">Assign</button>
                <button type="button" class="button" value="reassign">Reassign</button>
                <button type="button" class="button" value="rebook">Rebook</button>
                <button type="button" class="button warning" value="cancel">Cancel</button>
              </div>
            </form>
            <p class="error" role="alert" data-text="error"></p>
          </li>
        </template>
      </section>
    </main>
  </body>
</html>
