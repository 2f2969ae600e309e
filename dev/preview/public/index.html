<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Fernday</title>
    <link rel="icon" href="/art/app-icon.svg" />
    <link rel="stylesheet" href="/app.css" />
    <link rel="stylesheet" href="/base.css" />
    <link rel="stylesheet" href="/phone.css" />
    <link rel="stylesheet" href="/controls.css" />
    <script type="module" src="/preview.js"></script>
  </head>
  <body></body>
</html>
