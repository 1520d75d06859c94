const Metro = require('metro');

async function servePreview() {
  const config = await Metro.loadConfig({
    config: require.resolve('./metro.config'),
  });
  await Metro.runServer(config, { host: '127.0.0.1', waitForBundler: true });
  console.log(`\nPennyshelf preview: http://localhost:${config.server.port}\n`);
}

servePreview();
