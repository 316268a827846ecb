const {execFileSync} = require('child_process');
const {once} = require('events');
const net = require('net');
const {HOST, getPythonPath} = require('./settings');

async function assertPortsAreFree(ports, host = HOST) {
  for (const port of ports) {
    const server = net.createServer().listen(port, host);
    await once(server, 'listening').catch(error => {
      throw error.code === 'EADDRINUSE'
        ? new Error(
            `Port ${port} is in use. Stop the process that listens on it (lsof -i :${port}).`,
          )
        : error;
    });
    await once(server.close(), 'close');
  }
}

/** Returns the server's interpreter, or throws if it lacks the server's packages. */
function getVerifiedPythonPath() {
  try {
    const pythonPath = getPythonPath();
    execFileSync(pythonPath, ['-c', 'import flask_cors'], {stdio: 'pipe'});
    return pythonPath;
  } catch {
    throw new Error(
      "The server's packages are not installed. Install Poetry, then run: poetry -C server install",
    );
  }
}

function exitWithError(error) {
  console.error(error.message);
  process.exit(1);
}

module.exports = {assertPortsAreFree, getVerifiedPythonPath, exitWithError};
