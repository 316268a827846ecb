// Runs pytest with the default DATABASE_URL. The tests create a database of their own.
const {runPythonModule} = require('./runPythonModule');

runPythonModule(['pytest', '-q']);
