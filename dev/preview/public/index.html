<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <!-- When a connection fails, the Firestore SDK requests an image from a Google host. -->
    <meta http-equiv="Content-Security-Policy" content="img-src 'self' blob: data:" />
    <title>Fernday</title>
    <link rel="icon" href="/art/app-icon.svg" />
    <link rel="stylesheet" href="/app.css" />
    <link rel="stylesheet" href="/base.css" />
    <link rel="stylesheet" href="/phone.css" />
    <link rel="stylesheet" href="/controls.css" />
    <script
      type="module"
      src="/preview.js"
      onerror="
        document.body.dataset.status = 'The app could not be bundled. The terminal says why.'
      "
    ></script>
  </head>
  <body data-status="Loading Fernday…"></body>
</html>
