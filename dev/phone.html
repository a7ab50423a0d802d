<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Ebbwell</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/dev/styles/fonts.css" />
    <link rel="stylesheet" href="/dev/styles/phone.css" />
    <link rel="stylesheet" href="/dev/styles/picker.css" />
  </head>
  <body>
    <div id="root"></div>
    <script src="/dev/phoneEntry.bundle?platform=web"></script>
  </body>
</html>
