<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Kinleaf</title>
    <link rel="icon" href="data:," />
    <style>
      html, body, #root { height: 100%; }
      body { overflow: hidden; -webkit-font-smoothing: antialiased; }
      #root { display: flex; max-width: 430px; margin: 0 auto; overflow: clip; }

      /* A phone shows no focus outlines, scrollbars or tap highlights. */
      * { outline: none; scrollbar-width: none; -webkit-tap-highlight-color: transparent; }

      /* react-native-web paints the thumb of an active switch teal, whatever `thumbColor` says. */
      div:has(> input[role='switch']) > div:nth-child(2) { background-color: #fff !important; }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
