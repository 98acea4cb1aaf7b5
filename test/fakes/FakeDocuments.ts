import {basename} from 'node:path/posix';
import type {DeliveryResult, DocumentService, PickResult, StoredFile} from '../../src/services';
import type {FakeFiles} from './FakeFiles';

interface DeliveredFile extends StoredFile {
  name: string;
  bytes: Uint8Array;
}

/** Records each file that reaches a system sheet, whatever the sheet's result. */
export class FakeDocuments implements DocumentService {
  readonly sharedFiles: DeliveredFile[] = [];
  readonly savedFiles: DeliveredFile[] = [];
  readonly viewedFiles: DeliveredFile[] = [];
  shareResult: DeliveryResult = 'completed';
  saveResult: DeliveryResult = 'completed';
  viewResult: 'opened' | 'noViewer' = 'opened';
  /** The content of the file that the picker returns; `null` cancels. */
  pickedBytes: Uint8Array | null = null;

  constructor(private readonly files: FakeFiles) {}

  async shareFile(file: StoredFile): Promise<DeliveryResult> {
    this.sharedFiles.push(this.readFile(file));
    return this.shareResult;
  }

  async saveFile(file: StoredFile): Promise<DeliveryResult> {
    this.savedFiles.push(this.readFile(file));
    return this.saveResult;
  }

  async viewFile(file: StoredFile): Promise<'opened' | 'noViewer'> {
    this.viewedFiles.push(this.readFile(file));
    return this.viewResult;
  }

  async pickFile(maxByteCount: number): Promise<PickResult> {
    if (!this.pickedBytes) {
      return {status: 'cancelled'};
    }
    return this.pickedBytes.length > maxByteCount ? {status: 'tooLarge'} : {status: 'picked', bytes: this.pickedBytes};
  }

  private readFile(file: StoredFile): DeliveredFile {
    const bytes = this.files.bytesByPath.get(file.path);
    if (!bytes) {
      throw new Error(`No file exists at path "${file.path}".`);
    }
    return {...file, name: basename(file.path), bytes};
  }
}
