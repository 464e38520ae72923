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
      :where([data-view]) {
        box-sizing: border-box;
        display: flex;
        flex-direction: column;
        flex-shrink: 0;
        align-content: flex-start;
        min-width: 0;
        min-height: 0;
        border: 0 solid black;
      }
      :where([data-tappable]) {
        position: relative;
        z-index: 0;
        align-items: stretch;
        margin: 0;
        padding: 0;
        background-color: transparent;
      }
      :where([data-text]) {
        box-sizing: border-box;
        flex-shrink: 0;
        min-width: 0;
        max-width: 100%;
        margin: 0;
        border: 0 solid;
        font:
          14px -apple-system,
          BlinkMacSystemFont,
          'Segoe UI',
          Roboto,
          Helvetica,
          Arial,
          sans-serif;
        text-align: start;
        white-space: pre-wrap;
        overflow-wrap: break-word;
        unicode-bidi: plaintext;
      }
      :where([data-text] [data-text]) {
        font: inherit;
        white-space: inherit;
      }
      [data-tappable]:active:not([aria-disabled]) {
        opacity: 0.7;
      }
    </style>
  </head>
  <body>
    <noscript>Squash Social needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
