import type {Services} from '../../src/services';
import {FakeDialogs} from './FakeDialogs';
import {FakeDocuments} from './FakeDocuments';
import {FakeFiles} from './FakeFiles';
import {FakeKeepAwake} from './FakeKeepAwake';
import {FakeStorage} from './FakeStorage';

/** The services without a user interface. To fail a call, use `jest.spyOn` on the fake's method. */
export interface FakeServices extends Omit<Services, 'navigation' | 'DatePicker'> {
  storage: FakeStorage;
  files: FakeFiles;
  documents: FakeDocuments;
  dialogs: FakeDialogs;
  keepAwake: FakeKeepAwake;
  /** Each `getCurrentTime` call returns `time` and advances it by one millisecond. */
  clock: {time: Date};
}

// Shared by all instances, so that a relaunch on the same storage repeats no id.
let idCount = 0;

export function createFakeServices({storage = new FakeStorage(), files = new FakeFiles()} = {}): FakeServices {
  const clock = {time: new Date(2027, 2, 14, 10)};
  return {
    storage,
    files,
    documents: new FakeDocuments(files),
    dialogs: new FakeDialogs(),
    keepAwake: new FakeKeepAwake(),
    clock,
    getCurrentTime() {
      const {time} = clock;
      clock.time = new Date(time.getTime() + 1);
      return time;
    },
    createId: () => `00000000-0000-4000-8000-${String(++idCount).padStart(12, '0')}`,
  };
}
