import {type ChildProcess, spawn} from 'node:child_process';
import {once} from 'node:events';
import {createInterface} from 'node:readline';
import type {Environment} from '../../server/settings';

export interface ServerProcess {
  url: string;
  firstLogEntry: Record<string, unknown>;
  /** Resolves to the exit code, which is null if the signal killed the process. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

async function stopProcess(child: ChildProcess, signal: NodeJS.Signals): Promise<number | null> {
  if (child.kill(signal)) {
    await once(child, 'exit');
  }
  return child.exitCode;
}

/**
 * Runs `entryFile`, by default the production server, in its own process. Its first log line must
 * carry its `port`.
 */
export async function spawnServer(
  environment: Environment,
  entryFile = 'server/main.ts',
): Promise<ServerProcess> {
  const child = spawn(process.execPath, ['--import', 'tsx', entryFile], {
    env: {...process.env, ...environment},
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const [firstLine] = await once(createInterface(child.stdout), 'line');
  const firstLogEntry = JSON.parse(firstLine);
  return {
    url: `http://127.0.0.1:${firstLogEntry.port}`,
    firstLogEntry,
    stop: (signal = 'SIGTERM') => stopProcess(child, signal),
  };
}
