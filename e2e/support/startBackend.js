const {execFile, spawn} = require('child_process');
const {randomUUID} = require('crypto');
const {once} = require('events');
const fs = require('fs');
const net = require('net');
const os = require('os');
const path = require('path');
const {setTimeout: delay} = require('timers/promises');
const {promisify} = require('util');
const {listServerProcesses} = require('../../dev/serverProcesses');
const settings = require('../../dev/settings');

const STARTUP_TIMEOUT_MS = 120_000;

async function findFreePort() {
  const server = net.createServer().listen(0, settings.HOST);
  await once(server, 'listening');
  const {port} = server.address();
  await once(server.close(), 'close');
  return port;
}

async function waitUntilHealthy(apiUrl) {
  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (!(await fetch(`${apiUrl}/health`).catch(() => null))?.ok) {
    if (Date.now() > deadline) {
      throw new Error(`${apiUrl} was unhealthy for ${STARTUP_TIMEOUT_MS} ms`);
    }
    await delay(100);
  }
}

/**
 * Starts the backend processes on a database and ports of their own.
 * selectProcesses can change the result of listServerProcesses.
 */
async function startBackend({
  serverUrl = settings.DATABASE_URL,
  selectProcesses = processes => processes,
} = {}) {
  const databaseUrl = new URL(serverUrl);
  databaseUrl.pathname = `timecard_e2e_${randomUUID().slice(0, 8)}`;
  const options = {
    apiPort: await findFreePort(),
    smtpPort: await findFreePort(),
    databaseUrl: databaseUrl.href,
    dataDirectory: fs.mkdtempSync(path.join(os.tmpdir(), 'timecard-')),
  };
  const pythonPath = settings.getPythonPath();
  const processOptions = {
    cwd: settings.ROOT_DIRECTORY,
    env: {
      ...settings.buildServerEnvironment(options),
      LOG_LEVEL: 'WARNING',
      // CI containers run as root, which Celery reports at every start.
      PYTHONWARNINGS: "ignore:You're running the worker with superuser",
    },
  };

  async function runPythonModule(...moduleArguments) {
    const {stdout} = await promisify(execFile)(
      pythonPath,
      ['-m', ...moduleArguments],
      processOptions,
    );
    return stdout;
  }

  await runPythonModule('dev.server.database', 'create');
  const children = Object.values(
    selectProcesses(listServerProcesses(options)),
  ).map(pythonArguments =>
    spawn(pythonPath, pythonArguments, {
      ...processOptions,
      stdio: ['ignore', 'ignore', 'inherit'],
    }),
  );
  const exits = children.map(child => once(child, 'exit'));

  async function stopBackend() {
    children.forEach(child => child.kill('SIGINT'));
    await Promise.all(exits);
    await runPythonModule('dev.server.database', 'drop');
    fs.rmSync(options.dataDirectory, {recursive: true, force: true});
  }

  const apiUrl = `http://${settings.HOST}:${options.apiPort}`;
  await waitUntilHealthy(apiUrl).catch(async error => {
    await stopBackend();
    throw error;
  });
  return {
    ...options,
    apiUrl,
    apiPid: children[0].pid,
    runPythonModule,
    stopBackend,
  };
}

module.exports = {findFreePort, startBackend};
