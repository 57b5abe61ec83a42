<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <title>Pay Per Use Vehicle</title>
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="description" content="Vehicle insurance that you switch on and off." />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#f2f2f7" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#000000" media="(prefers-color-scheme: dark)" />
    <meta name="format-detection" content="telephone=no" />
    <link rel="icon" href="/favicon.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="/apple-touch-icon.png" />
  </head>
  <body>
    <div id="root"></div>
    <noscript>Pay Per Use Vehicle needs JavaScript.</noscript>
    <script type="module" src="/src/warm-up.ts"></script>
    <script type="module" src="/src/main.tsx"></script>
  </body>
</html>
