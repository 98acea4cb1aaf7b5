import type {FileService} from '../../src/services';

export class FakeFiles implements FileService {
  readonly bytesByPath = new Map<string, Uint8Array>();

  async writeFile(path: string, bytes: Uint8Array): Promise<void> {
    this.bytesByPath.set(path, bytes.slice());
  }

  async removePath(path: string): Promise<void> {
    for (const filePath of this.bytesByPath.keys()) {
      if (`${filePath}/`.startsWith(`${path}/`)) {
        this.bytesByPath.delete(filePath);
      }
    }
  }
}
