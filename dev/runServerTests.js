// Runs pytest with the default DATABASE_URL. The tests create a database of their own.
const {spawnSync} = require('child_process');
const {DATABASE_URL, SERVER_DIRECTORY, getPythonPath} = require('./settings');

const {status} = spawnSync(
  getPythonPath(),
  ['-m', 'pytest', '-q', ...process.argv.slice(2)],
  {
    cwd: SERVER_DIRECTORY,
    env: {...process.env, DATABASE_URL},
    stdio: 'inherit',
  },
);
process.exit(status ?? 1);
