import {execFile, execFileSync} from 'child_process';
import fs from 'fs';
import os from 'os';
import path from 'path';
import {promisify} from 'util';
import {HOST} from '../../dev/settings';
import {findFreePort} from '../../e2e/support/startBackend';

const readOutput = (command, ...commandArguments) =>
  execFileSync(command, commandArguments, {encoding: 'utf8'}).trim();

/** Starts a disposable PostgreSQL cluster with the binaries that pg_config names. */
export async function startCluster() {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'timecard-cluster-'));
  const port = await findFreePort();
  const processOptions = {cwd: directory};
  if (process.getuid() === 0) {
    // PostgreSQL refuses to run as root.
    processOptions.uid = Number(readOutput('id', '-u', 'postgres'));
    fs.chownSync(directory, processOptions.uid, 0);
  }
  const runProgram = (name, ...programArguments) =>
    promisify(execFile)(
      path.join(readOutput('pg_config', '--bindir'), name),
      ['--pgdata', 'data', ...programArguments],
      processOptions,
    );
  const serverOptions = [
    '--log',
    'log',
    '-o',
    `-p ${port} -h ${HOST} -k ${directory}`,
  ];

  await runProgram(
    'initdb',
    '--username',
    'postgres',
    '--auth',
    'trust',
    '--encoding',
    'UTF8',
  );
  await runProgram('pg_ctl', 'start', ...serverOptions);
  return {
    serverUrl: `postgresql://postgres@${HOST}:${port}/postgres`,
    /** Stops without a checkpoint, so that the start recovers from the write-ahead log. */
    crashCluster: () =>
      runProgram('pg_ctl', 'restart', '--mode', 'immediate', ...serverOptions),
    async stopCluster() {
      await runProgram('pg_ctl', 'stop');
      fs.rmSync(directory, {recursive: true});
    },
  };
}
