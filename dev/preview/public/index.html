<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <title>Takeapart preview</title>
  <link rel="icon" href="data:," />
  <link rel="stylesheet" href="/fonts.css" />
  <script>
    // A window as narrow as a phone needs no frame.
    if (innerWidth < 700) {
      location.replace(`/app.html${location.search}`);
    }
  </script>
  <style>
    body {
      display: flex;
      gap: 40px;
      align-items: center;
      justify-content: center;
      height: 100vh;
      margin: 0;
      background: #1a1a1a;
      color: #a5a5a5;
      font: 15px/1.4 Inter-Regular;
    }
    iframe {
      width: 390px;
      height: min(844px, 96vh);
      border: 1px solid #2a2a2a;
      border-radius: 24px;
    }
    aside {
      width: 240px;
    }
    h1 {
      color: #fdf5e6;
      font: 26px BricolageGrotesque-Bold;
    }
    a {
      color: inherit;
    }
    .button {
      display: inline-block;
      padding: 12px 20px;
      border-radius: 24px;
      background: #ffd5a9;
      color: #0b0b0b;
      font-family: Inter-SemiBold;
      text-decoration: none;
    }
  </style>
  <iframe name="app" title="Takeapart" src="/app.html"></iframe>
  <aside>
    <h1>Takeapart preview</h1>
    <p>
      The phone app, with browser stand-ins for its native services. Purchases
      are free here.
    </p>
    <a class="button" href="/app.html?sample" target="app"
      >Import the sample song</a
    >
    <p>
      "Orphanage" by Obsidian Shell,
      <a href="/sample/CREDITS.md">CC BY-SA 3.0</a>
    </p>
  </aside>
</html>
