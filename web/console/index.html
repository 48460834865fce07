<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <meta name="robots" content="noindex, nofollow" />
    <title>Support · Pannier</title>
    <link rel="icon" href="../../assets/images/favicon.png" />
    <script type="module" src="./main.tsx"></script>
  </head>
  <body>
    <div id="root"></div>
    <noscript>Turn on JavaScript to use the support console.</noscript>
  </body>
</html>
