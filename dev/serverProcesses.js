const {HOST} = require('./settings');

/** Returns the Python arguments of each backend process, by process name. */
function listServerProcesses({apiPort}) {
  return {
    api: [
      ...['-m', 'gunicorn', 'dev.server.app:create_development_app()'],
      ...['--bind', `${HOST}:${apiPort}`, '--worker-class', 'gevent'],
      ...['--log-level', 'warning', '--no-control-socket'],
    ],
  };
}

module.exports = {listServerProcesses};
