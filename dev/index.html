<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Ebbwell preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/dev/styles/fonts.css" />
    <link rel="stylesheet" href="/dev/styles/frame.css" />
  </head>
  <body>
    <div id="root"></div>
    <script src="/dev/frameEntry.bundle?platform=web"></script>
  </body>
</html>
