<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <meta
    name="viewport"
    content="width=device-width, initial-scale=1, viewport-fit=cover" />
  <title>Takeapart</title>
  <link rel="icon" href="data:," />
  <link rel="stylesheet" href="/fonts.css" />
  <style>
    html,
    body,
    #root {
      height: 100%;
      margin: 0;
    }
    body {
      overflow: hidden;
      background: #0b0b0b;
    }
    #root {
      display: flex;
      overflow: clip;
    }
    * {
      scrollbar-width: none;
    }
    input {
      outline: none;
    }
  </style>
  <div id="root"></div>
  <script src="/dev/preview/index.bundle?platform=web&dev=true"></script>
</html>
