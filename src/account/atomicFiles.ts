import type {FileDevice} from '../device/files';

/**
 * Writes `text` so that a kill leaves either the old content or the new. Read the file with
 * `readAtomicFile`.
 */
export async function writeAtomicFile(
  files: FileDevice,
  path: string,
  text: string,
): Promise<void> {
  await files.makeDirectory(path.slice(0, path.lastIndexOf('/')));
  await files.writeText(`${path}.tmp`, text);
  // iOS refuses to move onto an existing file.
  if (await files.exists(path)) {
    await files.removePath(`${path}.old`);
    await files.moveFile(path, `${path}.old`);
  }
  await files.moveFile(`${path}.tmp`, path);
  await files.removePath(`${path}.old`);
}

/** Resolves to undefined if the file does not exist. */
export async function readAtomicFile(files: FileDevice, path: string): Promise<string | undefined> {
  for (const candidate of [path, `${path}.old`]) {
    if (await files.exists(candidate)) {
      return files.readText(candidate);
    }
  }
  return undefined;
}

export function writeJsonFile(files: FileDevice, path: string, value: unknown): Promise<void> {
  return writeAtomicFile(files, path, JSON.stringify(value));
}

/** Resolves to undefined if the file is missing or corrupt. `Value` is not validated. */
export async function readJsonFile<Value>(
  files: FileDevice,
  path: string,
): Promise<Value | undefined> {
  const text = await readAtomicFile(files, path);
  try {
    return JSON.parse(text ?? '');
  } catch {
    return undefined;
  }
}
