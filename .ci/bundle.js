// Builds both phones' release bundles and compiles them to Hermes bytecode.
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const OUTPUT_DIRECTORY = 'build';
const MAX_BYTECODE_BYTES = 6_000_000;
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx' : 'linux64'}-bin/hermesc`;

function runCommand(command, args) {
  execFileSync(command, args, { stdio: 'inherit' });
}

function assertNoDevelopmentCode(sourceMapPath) {
  const { sources } = JSON.parse(fs.readFileSync(sourceMapPath, 'utf8'));
  const source = sources.find(file =>
    /^(bench|dev|e2e|test)\b/.test(path.relative('.', file)),
  );
  if (source) throw new Error(`release bundle contains ${source}`);
}

function buildBytecode(platform) {
  const basePath = path.join(OUTPUT_DIRECTORY, platform);
  runCommand('npx', [
    'react-native',
    'bundle',
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--platform=${platform}`,
    `--bundle-output=${basePath}.js`,
    `--sourcemap-output=${basePath}.js.map`,
  ]);
  assertNoDevelopmentCode(`${basePath}.js.map`);

  // These are the flags of React Native's Gradle plugin.
  runCommand(HERMESC_PATH, [
    '-w',
    '-O',
    '-output-source-map',
    '-emit-binary',
    `-out=${basePath}.hbc`,
    `${basePath}.js`,
  ]);
  const { size } = fs.statSync(`${basePath}.hbc`);
  console.log(`${platform}: ${size} bytes of Hermes bytecode`);
  if (size >= MAX_BYTECODE_BYTES)
    throw new RangeError(
      `bytecode size ${size} is not below ${MAX_BYTECODE_BYTES}`,
    );
}

fs.mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
['android', 'ios'].forEach(buildBytecode);
