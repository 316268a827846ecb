// Builds the Android and iOS release bundles as Gradle and Xcode do, and fails
// if one contains development code or if Hermes cannot compile it.
const {execFileSync} = require('child_process');
const fs = require('fs');
const path = require('path');

const ROOT_DIRECTORY = path.join(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'build', 'release-check');
const FORBIDDEN_DIRECTORIES = [
  'dev',
  'e2e',
  'test',
  'node_modules/react-dom',
  'node_modules/react-native-web',
];
const HERMES_DIRECTORIES_BY_HOST = {
  darwin: 'osx-bin',
  linux: 'linux64-bin',
  win32: 'win64-bin',
};
const HERMES_PATH = path.join(
  ROOT_DIRECTORY,
  'node_modules/hermes-compiler/hermesc',
  HERMES_DIRECTORIES_BY_HOST[process.platform],
  'hermesc',
);

function runCommand(command, commandArguments) {
  execFileSync(command, commandArguments, {
    cwd: ROOT_DIRECTORY,
    env: {API_URL: 'https://timecard.example.com', ...process.env},
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function assertNoDevelopmentCode(sourceMapPath) {
  const {sources} = JSON.parse(fs.readFileSync(sourceMapPath, 'utf8'));
  const forbiddenSources = sources.filter(source =>
    FORBIDDEN_DIRECTORIES.some(directory =>
      source.startsWith(path.join(ROOT_DIRECTORY, directory, path.sep)),
    ),
  );
  if (forbiddenSources.length > 0) {
    throw new Error(
      `${sourceMapPath} lists development code:\n${forbiddenSources.join('\n')}`,
    );
  }
}

function checkBundle(platform) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.bundle`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;
  runCommand('npx', [
    ...['react-native', 'bundle', '--platform', platform],
    ...['--entry-file', 'index.js', '--dev', 'false', '--minify', 'false'],
    ...['--bundle-output', bundlePath, '--sourcemap-output', sourceMapPath],
  ]);
  assertNoDevelopmentCode(sourceMapPath);
  runCommand(HERMES_PATH, [
    ...['-w', '-O', '-emit-binary'],
    ...['-out', bytecodePath, bundlePath],
  ]);
  const megabyteCount = fs.statSync(bytecodePath).size / 1e6;
  console.log(`${platform}: ${megabyteCount.toFixed(1)} MB of bytecode`);
}

fs.mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
runCommand('npx', ['react-native', 'config']);
runCommand('npx', [
  ...['react-native', 'codegen', '--platform', 'all'],
  ...['--outputPath', path.relative(ROOT_DIRECTORY, OUTPUT_DIRECTORY)],
]);
['android', 'ios'].forEach(checkBundle);
