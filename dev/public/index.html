<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Cubbybook</title>
    <link rel="icon" href="/favicon.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* A browser would scroll a sheet's frame to reach a field that takes focus while it slides in. */
      [role='dialog'],
      [role='dialog'] > div {
        overflow: clip !important;
      }
      /* A covered screen keeps its layout, as on a phone. With none, a list takes every row to be in view. */
      [data-testid='layer']:first-child > div > [aria-hidden='true'] {
        display: flex !important;
        content-visibility: hidden;
      }
      .app {
        display: flex;
        flex: 1;
        min-width: 0;
      }
      .framed {
        flex: 0 0 390px;
        height: min(844px, 100% - 32px);
        margin: auto 32px auto auto;
        overflow: clip;
        border-radius: 24px;
        outline: 1px solid gray;
      }
      aside,
      .waiting {
        font:
          14px/1.5 Inter_500Medium,
          system-ui,
          sans-serif;
      }
      aside {
        width: 340px;
        height: min(844px, 100% - 32px);
        margin: auto auto auto 0;
        overflow-y: auto;
      }
      aside h2 {
        margin: 24px 0 8px;
        font-size: 16px;
      }
      aside button,
      aside select {
        margin: 0 6px 6px 0;
        padding: 6px 10px;
        font: inherit;
      }
      aside pre {
        white-space: pre-wrap;
      }
      /* Shown only when the wait for the database's lock is a real one. */
      .waiting {
        margin: auto;
        padding: 24px;
        animation: hidden 1s;
      }
      @keyframes hidden {
        from,
        to {
          visibility: hidden;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
