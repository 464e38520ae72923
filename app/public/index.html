<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Squash Social</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #2b0540;
        color: #fff;
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript>Squash Social needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
