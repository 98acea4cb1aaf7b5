import type {DeliveryResult, DocumentService, StoredFile} from '../../src/services';
import {getOption} from '../options';
import {readFile} from './files';

async function downloadFile(storedFile: StoredFile): Promise<DeliveryResult> {
  const file = await readFile(storedFile);
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = file.name;
  link.click();
  return 'completed';
}

function chooseFile(): Promise<File | undefined> {
  const input = document.createElement('input');
  input.type = 'file';
  return new Promise(resolve => {
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

export const documents: DocumentService = {
  async shareFile(storedFile) {
    const result = await downloadFile(storedFile);
    return getOption('shareResult') === 'unconfirmed' ? 'unconfirmed' : result;
  },
  saveFile: downloadFile,
  async viewFile(storedFile) {
    return window.open(URL.createObjectURL(await readFile(storedFile))) ? 'opened' : 'noViewer';
  },
  async pickFile(maxByteCount) {
    const file = await chooseFile();
    if (!file) {
      return {status: 'cancelled'};
    }
    if (file.size > maxByteCount) {
      return {status: 'tooLarge'};
    }
    return {status: 'picked', bytes: new Uint8Array(await file.arrayBuffer())};
  },
};
