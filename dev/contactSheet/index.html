<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Twoply companions and rooms</title>
  </head>
  <body style="margin: 0">
    <div id="root"></div>
    <script type="module" src="./main.js"></script>
  </body>
</html>
