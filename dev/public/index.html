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
      [role='dialog'] > div {
        overflow: clip !important;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
