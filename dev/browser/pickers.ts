import {v4 as createId} from 'uuid';
import type {FileDevice} from '../../src/device/files';
import {PICKED_DIRECTORY, type PickedFile, type PickerDevice} from '../../src/device/pickers';

export interface BrowserPickers extends PickerDevice {
  /** Stands for "open with" from another app. */
  openFileWithApp(file: File): Promise<void>;
}

function chooseFile(accept: string): Promise<File | undefined> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept,
      hidden: true,
    });
    for (const eventName of ['change', 'cancel']) {
      input.addEventListener(eventName, () => {
        resolve(input.files?.[0]);
        input.remove();
      });
    }
    document.body.append(input);
    input.click();
  });
}

export function createBrowserPickers(files: FileDevice): BrowserPickers {
  const listeners = new Set<(file: PickedFile) => void>();

  async function copyToPhone(file: File): Promise<PickedFile> {
    const path = `${PICKED_DIRECTORY}/${createId()}`;
    await files.makeDirectory(PICKED_DIRECTORY);
    await files.appendBytes(path, new Uint8Array(await file.arrayBuffer()));
    return {path, name: file.name, sizeBytes: file.size};
  }

  async function pickMatchingFile(accept: string): Promise<PickedFile | undefined> {
    const file = await chooseFile(accept);
    return file && copyToPhone(file);
  }

  return {
    pickPhoto: () => pickMatchingFile('image/*'),
    pickFile: () => pickMatchingFile(''),
    subscribeToOpenedFiles(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async openFileWithApp(file) {
      const pickedFile = await copyToPhone(file);
      listeners.forEach(listener => listener(pickedFile));
    },
  };
}
