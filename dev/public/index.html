<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Dramvine</title>
    <!-- Without an inline icon, the browser requests one after every navigation, offline too. -->
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
        max-width: 480px;
        margin: 0 auto;
      }
    </style>
    <script>
      // With console.timeStamp, React's development build diffs every changed prop for the browser's
      // Performance panel, which takes seconds for a list of 10,000 bottles.
      console.timeStamp = undefined;
    </script>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
