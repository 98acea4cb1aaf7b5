import type {Services} from '../../src/services';
import {createPreviewNavigation} from '../navigation/createPreviewNavigation';
import {DatePicker} from './DatePicker';
import {dialogs} from './dialogs';
import {documents} from './documents';
import {files} from './files';
import {storage} from './storage';

export function createPreviewServices(container: Element): Services {
  return {
    storage,
    files,
    documents,
    dialogs,
    // A development machine's display needs no wake lock.
    keepAwake: {activate: () => undefined, deactivate: () => undefined},
    navigation: createPreviewNavigation(container),
    DatePicker,
    getCurrentTime: () => new Date(),
    createId: () => crypto.randomUUID(),
  };
}
