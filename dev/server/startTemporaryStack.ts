import {randomUUID} from 'node:crypto';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {dropDatabase} from './database';
import {type Stack, type StackOptions, startStack} from './startStack';

/** A stack for tests and benchmarks, whose database and media are removed when it stops. */
export async function startTemporaryStack(
  options: Pick<StackOptions, 'environment' | 'logger'> = {},
): Promise<Stack> {
  const databaseName = `roostline_test_${randomUUID().slice(0, 8)}`;
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'roostline-media-'));
  const stack = await startStack({...options, databaseName, mediaDirectory});
  return {
    ...stack,
    async stop() {
      await stack.stop();
      await dropDatabase(databaseName);
      await rm(mediaDirectory, {recursive: true, force: true});
    },
  };
}
