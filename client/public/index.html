<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#f9fafb" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#111827" media="(prefers-color-scheme: dark)" />
    <title>Salver</title>
    <link rel="icon" href="/icons/favicon.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="/icons/maskable-512.png" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overscroll-behavior: none;
        -webkit-font-smoothing: antialiased;
        overflow: hidden;
        background: light-dark(#f9fafb, #111827);
      }
      #root {
        display: flex;
      }
      #root:empty {
        background: url('/icons/favicon.svg') center / 72px no-repeat;
      }
      * {
        scrollbar-width: thin;
      }

      /* With no specificity, so that a component's own outline style wins. */
      :where(:focus-visible) {
        outline: 2px solid #3b82f6;
        outline-offset: 2px;
      }
    </style>
    <script src="/install.js" defer></script>
  </head>
  <body>
    <noscript>Salver needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
