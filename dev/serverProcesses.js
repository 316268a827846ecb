const path = require('path');
const {
  HOST,
  SERVER_DIRECTORY,
  SMTP_PORT,
  getMailDirectory,
} = require('./settings');

/** Returns the Python arguments of each backend process, by process name. */
function listServerProcesses({apiPort, smtpPort = SMTP_PORT, dataDirectory}) {
  return {
    api: [
      ...['-m', 'gunicorn', 'dev.server.app:create_development_app()'],
      ...['--config', path.join(SERVER_DIRECTORY, 'gunicorn.conf.py')],
      ...['--bind', `${HOST}:${apiPort}`, '--workers', '1'],
      ...['--log-level', 'warning'],
    ],
    worker: [
      ...['-m', 'celery', '--app', 'dev.server.worker', '--quiet'],
      ...['worker', '--beat'],
    ],
    smtp: [
      ...['-m', 'dev.server.mail', 'serve'],
      ...[getMailDirectory(dataDirectory), String(smtpPort)],
    ],
  };
}

module.exports = {listServerProcesses};
