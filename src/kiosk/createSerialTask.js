/**
 * Wraps an async function so that it runs once at a time. Calls made during a
 * run share one further run, which starts when the current one ends.
 */
export function createSerialTask(runTask) {
  let currentRun = null;
  let nextRun = null;

  function startRun() {
    nextRun = null;
    currentRun = runTask().finally(() => {
      currentRun = null;
    });
    return currentRun;
  }

  return function requestRun() {
    if (nextRun) {
      return nextRun;
    }
    if (!currentRun) {
      return startRun();
    }
    nextRun = currentRun.then(startRun, startRun);
    return nextRun;
  };
}
