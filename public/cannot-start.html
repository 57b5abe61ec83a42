<!doctype html>
<!-- Shown by a WebView too old for the app, so it uses no script and no recent CSS. -->
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>Pay Per Use cannot start</title>
    <style>
      body {
        margin: 4em 1.5em;
        font: 1.0625rem/1.4 sans-serif;
      }
      a {
        display: inline-block;
        padding: 0.75em 0;
        font-weight: bold;
      }
    </style>
  </head>
  <body>
    <h1>The app cannot start</h1>
    <p>
      On Android, update <strong>Android System WebView</strong> and <strong>Chrome</strong> in the
      Play Store: the app needs version 111 or newer. Then close the app and open it again.
    </p>
    <p>
      This page cannot tell whether your cover is on. To see it or switch it off meanwhile, sign in
      on another device, or contact your insurer.
    </p>
    <a href="/">Try again</a>
  </body>
</html>
