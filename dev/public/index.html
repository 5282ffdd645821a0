<!doctype html>
<!-- Expo would serve the phone's entry at this address, and that cannot run in a browser. -->
<html lang="en">
  <head>
    <title>Tapeline preview</title>
    <script>
      location.replace(`preview.html${location.search}`);
    </script>
  </head>
  <body></body>
</html>
