import {runInAction} from 'mobx';
import type {StoredFile} from '../services';
import {createReference} from './observables';
import {RETRY_MESSAGE, type Persistence} from './Persistence';

export type DeliveryMethod = 'share' | 'save';

export interface OutgoingFile extends StoredFile {
  /** Its name in messages to the judge: "PDF". */
  formatLabel: string;
  /** Asked when Android cannot tell whether a share succeeded. Null when nothing depends on the answer. */
  confirmationTitle: string | null;
  buildBytes(): Uint8Array | Promise<Uint8Array>;
}

/** Thrown by `buildBytes` for a cause that a retry does not remove. */
export class RefusedFileError extends Error {
  constructor(
    message: string,
    readonly userMessage: string,
  ) {
    super(message);
  }
}

/** Writes a file and hands it to a system sheet, one file at a time. */
export class FileDelivery {
  private readonly busyReference = createReference(false);

  constructor(private readonly persistence: Persistence) {}

  get isBusy(): boolean {
    return this.busyReference.get();
  }

  /** Resolves true only if the file is delivered. A failure shows a toast. */
  deliverFile(file: OutgoingFile, method: DeliveryMethod): Promise<boolean> {
    const {documents} = this.persistence.services;
    const errorTitle = `Could not ${method} ${file.formatLabel}`;
    return this.writeAndOpenFile(file, errorTitle, async storedFile => {
      const result = await (method === 'share' ? documents.shareFile(storedFile) : documents.saveFile(storedFile));
      return result === 'unconfirmed' ? this.confirmDelivery(file) : result === 'completed';
    });
  }

  async viewFile(file: OutgoingFile): Promise<void> {
    await this.writeAndOpenFile(file, `Could not open ${file.formatLabel}`, async storedFile => {
      const isOpened = (await this.persistence.services.documents.viewFile(storedFile)) === 'opened';
      if (!isOpened) {
        this.persistence.toasts.showError(
          'No PDF viewer on this device',
          'You can still share the scoresheet or save it to files.',
        );
      }
      return isOpened;
    });
  }

  private async writeAndOpenFile(
    file: OutgoingFile,
    errorTitle: string,
    openSystemSheet: (storedFile: StoredFile) => Promise<boolean>,
  ): Promise<boolean> {
    if (this.isBusy) {
      return false;
    }
    this.setBusy(true);
    try {
      const isWritten = await this.persistence.queueFileTask(() => this.writeFile(file));
      return isWritten && (await openSystemSheet({path: file.path, mimeType: file.mimeType}));
    } catch {
      this.persistence.toasts.showError(errorTitle, 'Nothing was changed. Try again.');
      return false;
    } finally {
      this.setBusy(false);
    }
  }

  private async writeFile(file: OutgoingFile): Promise<boolean> {
    const {files} = this.persistence.services;
    const directory = file.path.slice(0, file.path.lastIndexOf('/'));
    try {
      const bytes = await file.buildBytes();
      // Emptying the directory removes an earlier export under another name.
      await files.removePath(directory);
      await files.writeFile(file.path, bytes);
      return true;
    } catch (error) {
      const message = error instanceof RefusedFileError ? error.userMessage : RETRY_MESSAGE;
      this.persistence.toasts.showError(`Could not save ${file.formatLabel}`, message);
      return false;
    }
  }

  private async confirmDelivery({confirmationTitle}: OutgoingFile): Promise<boolean> {
    return (
      confirmationTitle !== null &&
      this.persistence.services.dialogs.requestConfirmation({
        title: confirmationTitle,
        message: 'This device does not report whether sharing finished.',
        confirmLabel: 'Yes',
        cancelLabel: 'No',
        isDestructive: false,
      })
    );
  }

  private setBusy(isBusy: boolean): void {
    runInAction(() => this.busyReference.set(isBusy));
  }
}
