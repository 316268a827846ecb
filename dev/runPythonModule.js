const {spawnSync} = require('child_process');
const {DATABASE_URL, SERVER_DIRECTORY, getPythonPath} = require('./settings');

/** Runs `python -m` with this process's arguments appended, and exits with its status. */
function runPythonModule(moduleArguments) {
  const {status} = spawnSync(
    getPythonPath(),
    ['-m', ...moduleArguments, ...process.argv.slice(2)],
    {
      cwd: SERVER_DIRECTORY,
      env: {...process.env, DATABASE_URL},
      stdio: 'inherit',
    },
  );
  process.exit(status ?? 1);
}

module.exports = {runPythonModule};
