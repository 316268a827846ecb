const {execFileSync} = require('child_process');
const path = require('path');

const ROOT_DIRECTORY = path.join(__dirname, '..');
const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
const HOST = '127.0.0.1';
const SMTP_PORT = 8025;
const DATABASE_URL =
  process.env.DATABASE_URL ?? `postgresql://${HOST}:5432/timecard_dev`;

/** Returns the interpreter of the server's virtual environment. */
function getPythonPath() {
  const output = execFileSync('poetry', ['env', 'info', '--executable'], {
    cwd: SERVER_DIRECTORY,
    encoding: 'utf8',
    stdio: 'pipe',
  });
  return path.resolve(SERVER_DIRECTORY, output.trim());
}

function getMailDirectory(dataDirectory) {
  return path.join(dataDirectory, 'mail');
}

/** Returns the environment variables of the server's processes. */
function buildServerEnvironment({
  databaseUrl,
  dataDirectory,
  smtpPort = SMTP_PORT,
}) {
  return {
    ...process.env,
    PYTHONPATH: [ROOT_DIRECTORY, SERVER_DIRECTORY].join(path.delimiter),
    DATABASE_URL: databaseUrl,
    SECRET_KEY: 'development-only-secret-key-0123456789',
    PHOTO_DIRECTORY: path.join(dataDirectory, 'photos'),
    // Development mail never reaches a real server, whatever the shell exports.
    MAIL_SERVER: HOST,
    MAIL_PORT: String(smtpPort),
    MAIL_USE_SSL: 'false',
    MAIL_USERNAME: '',
  };
}

module.exports = {
  ROOT_DIRECTORY,
  SERVER_DIRECTORY,
  HOST,
  SMTP_PORT,
  DATABASE_URL,
  getPythonPath,
  getMailDirectory,
  buildServerEnvironment,
};
