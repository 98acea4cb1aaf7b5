import {zipSync} from 'fflate';
import {buildFlightSummary, buildScoresheet} from '../domain/buildScoresheet';
import {buildFileStem, buildSheetFileNames} from '../domain/fileNames';
import {formatFlightHeading} from '../domain/flight';
import {listEmptyCommentWarnings} from '../domain/exportWarnings';
import type {FlightSummary, Scoresheet} from '../domain/scoresheet';
import {writeSummaryCsv} from '../domain/summaryCsv';
import {formatCount} from '../domain/text';
import {getStyleLabel} from '../guidelines/entryStyle';
import type {Page} from '../pdf/page';
import {layOutScoresheet} from '../pdf/scoresheetLayout';
import {listSheetWarnings} from '../pdf/sheetWarnings';
import {layOutFlightSummary} from '../pdf/summaryLayout';
import {writePdf} from '../pdf/writePdf';
import {getEntryDirectory, getFlightExportDirectory} from '../storage/filePaths';
import type {EntryModel} from './EntryModel';
import {RefusedFileError, type DeliveryMethod, type FileDelivery, type OutgoingFile} from './FileDelivery';
import type {FlightModel} from './FlightModel';
import type {Persistence} from './Persistence';
import type {ProfileStore} from './ProfileStore';

export type SummaryFormat = 'pdf' | 'csv';

const MIME_TYPES = {pdf: 'application/pdf', csv: 'text/csv', zip: 'application/zip'};
const DELETED_MESSAGE = 'This is no longer on your device.';

/** Lets the progress bar render between two sheets. */
function yieldToRenderer(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}

export class ExportStore {
  constructor(
    private readonly persistence: Persistence,
    private readonly profile: ProfileStore,
    private readonly delivery: FileDelivery,
  ) {}

  layOutSheet(entry: EntryModel): Page {
    return layOutScoresheet(this.buildSheet(entry), this.profile.record.paperSize).page;
  }

  listWarnings(entry: EntryModel): string[] {
    const sheet = this.buildSheet(entry);
    const commentWarnings = entry.state === 'draft' ? [] : listEmptyCommentWarnings(sheet);
    return [...listSheetWarnings(sheet, this.profile.record.paperSize), ...commentWarnings];
  }

  /** By entry id. */
  getSheetFileNames({entries, record}: FlightModel): Map<string, string> {
    const entryRecords = entries.map(entry => entry.record);
    return buildSheetFileNames(entryRecords, this.profile.record.name, record.usesUploadFileNames);
  }

  getFlightFileName(
    {record}: FlightModel,
    content: 'scoresheets' | 'summary',
    extension: keyof typeof MIME_TYPES,
  ): string {
    return `${buildFileStem(record.name, content, this.profile.record.name)}.${extension}`;
  }

  viewSheet(entry: EntryModel): Promise<void> {
    return this.delivery.viewFile(this.buildSheetFile(entry));
  }

  exportSheet(entry: EntryModel, method: DeliveryMethod): Promise<boolean> {
    return this.exportEntries([entry], this.buildSheetFile(entry), method);
  }

  /** Exports the sheets of `entries` and the summary as one ZIP. `onProgress` receives the count of finished sheets. */
  exportFlight(
    flight: FlightModel,
    entries: readonly EntryModel[],
    method: DeliveryMethod,
    onProgress: (sheetCount: number) => void,
  ): Promise<boolean> {
    const buildBytes = async (): Promise<Uint8Array> => {
      const fileNames = this.getSheetFileNames(flight);
      const files: Record<string, Uint8Array> = {};
      for (const [index, entry] of entries.entries()) {
        onProgress(index);
        await yieldToRenderer();
        files[fileNames.get(entry.id) ?? entry.id] = this.writeSheet(entry);
      }
      for (const format of ['pdf', 'csv'] as const) {
        files[this.getFlightFileName(flight, 'summary', format)] = this.writeSummary(flight, format);
      }
      onProgress(entries.length);
      // Level 0: deflating in JavaScript would take longer than all the rest, to save about 10 kB a sheet.
      return zipSync(files, {level: 0, mtime: this.persistence.services.getCurrentTime()});
    };
    const file = this.buildFlightFile(flight, 'scoresheets', 'zip', buildBytes);
    return this.exportEntries(entries, {...file, confirmationTitle: 'Did the scoresheets go out?'}, method);
  }

  exportSummary(flight: FlightModel, format: SummaryFormat, method: DeliveryMethod): Promise<boolean> {
    const file = this.buildFlightFile(flight, 'summary', format, () => this.writeSummary(flight, format));
    return this.delivery.deliverFile(file, method);
  }

  /** Marks `entries` exported only after `file` is delivered. */
  private async exportEntries(
    entries: readonly EntryModel[],
    file: OutgoingFile,
    method: DeliveryMethod,
  ): Promise<boolean> {
    if (!this.profile.hasName || entries.some(entry => entry.state === 'draft')) {
      return false;
    }
    const printedEntries = entries.map(entry => ({
      entry,
      record: entry.record,
      printedFields: {flightHeading: formatFlightHeading(entry.flight.record), entryIndex: entry.entryIndex},
    }));
    if (!(await this.delivery.deliverFile(file, method))) {
      return false;
    }
    const exportedAt = this.persistence.getTimestamp();
    // An entry that was edited or deleted while the system sheet was open differs from the file.
    const updates = printedEntries
      .filter(({entry, record}) => entry.record === record && entry.isStored)
      .map(({entry, record, printedFields}) =>
        entry.prepareUpdate({...record, exportRecord: {...printedFields, exportedAt, filePath: file.path}}),
      );
    const isSaved = this.persistence.commitUpdates(updates);
    if (isSaved) {
      const subject = entries.length === 1 ? 'Scoresheet' : formatCount(entries.length, 'scoresheet');
      this.persistence.toasts.showSuccess(`${subject} exported`);
    } else {
      this.persistence.toasts.showError(
        'Could not mark as exported',
        'The file went out, but the app could not record that. Check the free space on this device.',
      );
    }
    return isSaved;
  }

  private buildSheetFile(entry: EntryModel): OutgoingFile {
    return {
      path: `${getEntryDirectory(entry.record)}/${this.getSheetFileNames(entry.flight).get(entry.id)}`,
      mimeType: MIME_TYPES.pdf,
      formatLabel: 'PDF',
      confirmationTitle: 'Did the scoresheet go out?',
      buildBytes: () => this.writeSheet(entry),
    };
  }

  private buildFlightFile(
    flight: FlightModel,
    content: 'scoresheets' | 'summary',
    extension: keyof typeof MIME_TYPES,
    buildBytes: OutgoingFile['buildBytes'],
  ): OutgoingFile {
    return {
      path: `${getFlightExportDirectory(flight.id)}/${extension}/${this.getFlightFileName(flight, content, extension)}`,
      mimeType: MIME_TYPES[extension],
      formatLabel: extension.toUpperCase(),
      confirmationTitle: null,
      buildBytes,
    };
  }

  private buildSheet({record, flight, styleLabel, evaluation, entryIndex}: EntryModel): Scoresheet {
    return buildScoresheet({
      profile: this.profile.record,
      flight: flight.record,
      entry: record,
      styleLabel,
      assessments: evaluation.assessments,
      flightOrder: {entryIndex, entryCount: flight.entries.length},
    });
  }

  private buildSummary({record, entries}: FlightModel): FlightSummary {
    const records = entries.map(entry => entry.record);
    return buildFlightSummary(this.profile.record, record, records, getStyleLabel);
  }

  private writeSheet(entry: EntryModel): Uint8Array {
    if (!entry.isStored) {
      throw new RefusedFileError(`entry "${entry.id}" is deleted`, DELETED_MESSAGE);
    }
    return writePdf([this.layOutSheet(entry)], `Scoresheet ${entry.record.entryNumber}`);
  }

  private writeSummary(flight: FlightModel, format: SummaryFormat): Uint8Array {
    if (flight.isDeleted) {
      throw new RefusedFileError(`flight "${flight.id}" is deleted`, DELETED_MESSAGE);
    }
    const summary = this.buildSummary(flight);
    return format === 'csv'
      ? writeSummaryCsv(summary)
      : writePdf(layOutFlightSummary(summary, this.profile.record.paperSize), `Summary of ${flight.record.name}`);
  }
}
