<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Pennyshelf preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/preview.css" />
  </head>
  <body>
    <header class="visually-hidden"><h1>Pennyshelf</h1></header>
    <main id="phone">
      <p>Building Pennyshelf… The first build takes about a minute.</p>
    </main>
    <aside id="control-panel" aria-label="Preview controls"></aside>
    <script async src="/dev/index.bundle?platform=web&dev=true"></script>
  </body>
</html>
