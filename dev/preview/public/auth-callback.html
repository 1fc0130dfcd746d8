<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Cinérayon</title>
    <link rel="icon" href="data:," />
  </head>
  <body>
    <script>
      window.opener?.postMessage({ authRedirectUrl: location.href }, location.origin);
    </script>
  </body>
</html>
