import {activateKeepAwake, deactivateKeepAwake} from '@sayem314/react-native-keep-awake';
import type {Services} from '../services';
import {DatePicker} from './DatePicker';
import {dialogs} from './dialogs';
import {excludeDataFromBackup} from './directories';
import {documents, removeLocalCopies} from './documents';
import {files} from './files';
import {navigation} from './navigation/navigation';
import {createStorage} from './storage';
import {createUuid} from './uuid';

export function createNativeServices(): Services {
  // A failed call is repeated at the next launch.
  excludeDataFromBackup().catch(console.error);
  removeLocalCopies().catch(console.error);
  return {
    storage: createStorage(),
    files,
    documents,
    dialogs,
    keepAwake: {activate: activateKeepAwake, deactivate: deactivateKeepAwake},
    navigation,
    DatePicker,
    getCurrentTime: () => new Date(),
    createId: createUuid,
  };
}
