// Prepares the development database, then runs the backend, Metro for devices
// and the browser preview until Ctrl-C.
const {spawnSync} = require('child_process');
const path = require('path');
const {concurrently} = require('concurrently');
const {PREVIEW_PORT, PREVIEW_URL} = require('./preview/address');
const {listServerProcesses} = require('./serverProcesses');
const settings = require('./settings');
const checks = require('./startupChecks');

const {HOST, ROOT_DIRECTORY} = settings;
const METRO_PORT = 8081;
// An iOS device cannot reach this computer's loopback address.
const DEVICE_HOST = process.env.DEVICE_HOST ?? HOST;
const BACKEND_OPTIONS = {
  apiPort: 8000,
  smtpPort: settings.SMTP_PORT,
  databaseUrl: settings.DATABASE_URL,
  dataDirectory: path.join(ROOT_DIRECTORY, 'build', 'dev-data'),
};
const {apiPort, smtpPort} = BACKEND_OPTIONS;
const serverEnvironment = settings.buildServerEnvironment(BACKEND_OPTIONS);

/** Returns the module's standard output. */
function runPythonModule(pythonPath, ...moduleArguments) {
  const {status, stdout, stderr} = spawnSync(
    pythonPath,
    ['-m', ...moduleArguments],
    {cwd: ROOT_DIRECTORY, env: serverEnvironment, encoding: 'utf8'},
  );
  if (status !== 0) {
    throw new Error(stderr.trim());
  }
  return stdout;
}

function listCommands(pythonPath) {
  const serverProcesses = listServerProcesses(BACKEND_OPTIONS);
  if (DEVICE_HOST !== HOST) {
    serverProcesses.api.push('--bind', `${DEVICE_HOST}:${apiPort}`);
  }
  const serverCommands = Object.entries(serverProcesses).map(
    ([name, pythonArguments]) => ({
      name,
      // concurrently strips the quotes from a command that starts with one.
      command: `exec "${[pythonPath, ...pythonArguments].join('" "')}"`,
      env: serverEnvironment,
    }),
  );
  return [
    ...serverCommands,
    {
      name: 'metro',
      command: `react-native start --host ${DEVICE_HOST} --port ${METRO_PORT} --no-interactive`,
      env: {API_URL: `http://${DEVICE_HOST}:${apiPort}`},
    },
    {
      name: 'preview',
      command: `node dev/preview/serve.js dev/preview/index.js http://${HOST}:${apiPort}`,
    },
  ];
}

function formatInstructions({email, password, registrationCode, badges}) {
  const badgeList = badges.map(({badgeId, name}) => `${badgeId} (${name})`);
  return `
  Tablet             ${PREVIEW_URL}
  Registration code  ${registrationCode}
  Badge IDs          ${badgeList.join(', ')}

  Administrator      ${PREVIEW_URL}?device=admin
  Email              ${email}
  Password           ${password}

  Ctrl-C stops everything.
`;
}

async function startDevelopment() {
  await checks.assertPortsAreFree([apiPort, smtpPort, PREVIEW_PORT]);
  await checks.assertPortsAreFree([apiPort, METRO_PORT], DEVICE_HOST);
  const pythonPath = checks.getVerifiedPythonPath();
  runPythonModule(pythonPath, 'dev.server.database', 'create');
  const demo = JSON.parse(runPythonModule(pythonPath, 'dev.server.demo'));
  console.log(formatInstructions(demo));
  const {commands, result} = concurrently(listCommands(pythonPath), {
    cwd: ROOT_DIRECTORY,
    killOthersOn: ['success', 'failure'],
    prefixColors: 'auto',
  });
  // Printed again, because the start-up logs scroll the first copy out of view.
  commands
    .find(({name}) => name === 'preview')
    .stdout.subscribe(output => {
      if (output.includes(PREVIEW_URL)) {
        console.log(formatInstructions(demo));
      }
    });
  await result.catch(() => {
    throw new Error('A process failed. Its output is above.');
  });
}

startDevelopment().catch(checks.exitWithError);
