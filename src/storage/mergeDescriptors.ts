import {getNameKey, type CustomDescriptor} from '../domain/customDescriptor';
import type {Entry} from '../domain/entry';
import {mapSections} from '../domain/sections';

export interface DescriptorMerge {
  addedDescriptors: CustomDescriptor[];
  /** The stored id for the id of each backup descriptor that has the same section and name. */
  replacementIds: Map<string, string>;
}

export function mergeDescriptors(
  storedDescriptors: readonly CustomDescriptor[],
  backupDescriptors: readonly CustomDescriptor[],
): DescriptorMerge {
  const storedIds = new Set(storedDescriptors.map(({id}) => id));
  const backupIds = new Set(backupDescriptors.map(({id}) => id));
  const storedIdsByName = new Map(storedDescriptors.map(descriptor => [getNameKey(descriptor), descriptor.id]));
  const merge: DescriptorMerge = {addedDescriptors: [], replacementIds: new Map()};
  for (const descriptor of backupDescriptors.filter(({id}) => !storedIds.has(id))) {
    const storedId = storedIdsByName.get(getNameKey(descriptor));
    if (storedId === undefined) {
      merge.addedDescriptors.push(descriptor);
    } else if (backupIds.has(storedId)) {
      // The backup has both, so the names are equal only through a rename, and an entry may answer both.
      merge.addedDescriptors.push({...descriptor, name: `${descriptor.name} (restored)`});
    } else {
      merge.replacementIds.set(descriptor.id, storedId);
    }
  }
  return merge;
}

/** Returns `entry` itself if it has no id to replace. An answer keeps its id if the replacement is answered too. */
export function replaceDescriptorIds(entry: Entry, replacementIds: ReadonlyMap<string, string>): Entry {
  const replaceId = (id: string): string => {
    const replacementId = replacementIds.get(id);
    return replacementId === undefined || replacementId in entry.answers ? id : replacementId;
  };
  if (Object.keys(entry.answers).every(id => replaceId(id) === id)) {
    return entry;
  }
  return {
    ...entry,
    answers: Object.fromEntries(Object.entries(entry.answers).map(([id, answer]) => [replaceId(id), answer])),
    results: mapSections(section => ({
      ...entry.results[section],
      notes: entry.results[section].notes.map(note => ({
        ...note,
        descriptorId: note.descriptorId && replaceId(note.descriptorId),
      })),
    })),
  };
}
