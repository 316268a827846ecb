// Runs pytest with the default DATABASE_URL. Each test process creates a database of its own.
const {runPythonModule} = require('./runPythonModule');

runPythonModule([
  'pytest',
  '-q',
  '--numprocesses=auto',
  '--maxprocesses=4',
  '--dist=loadscope',
]);
