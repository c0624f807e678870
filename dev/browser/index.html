<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Lotseal</title>
    <style>
      @font-face {
        font-family: Ionicons;
        src: url("<%= require('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf') %>");
      }
      * {
        scrollbar-width: none;
      }
      html,
      body,
      #root {
        display: flex;
        flex-direction: column;
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
    </style>
  </head>
  <body>
    <main id="root"></main>
  </body>
</html>
