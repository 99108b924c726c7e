<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
    <meta name="description" content="Which jet to fit in today's air. Works offline and collects nothing." />
    <meta name="theme-color" content="#FFFFFF" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#171A1F" media="(prefers-color-scheme: dark)" />
    <link rel="icon" href="/icon.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="/apple-touch-icon.png" />
    <title>Carb Tuner</title>
    <link rel="stylesheet" href="/src/app/page.css" />
    <script type="module" src="/src/app/main.ts"></script>
  </head>
  <body>
    <div id="root"></div>
    <main class="splash">
      <h1>Carb Tuner</h1>
      <noscript>Carb Tuner needs JavaScript. Switch it on for this site, then reload.</noscript>
    </main>
  </body>
</html>
