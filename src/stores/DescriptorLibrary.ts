import type {CustomDescriptor, CustomDescriptorFields} from '../domain/customDescriptor';
import {recomputeResults} from '../domain/results';
import {indexDescriptors, type DescriptorStore} from './DescriptorStore';
import type {EntryModel} from './EntryModel';
import type {FlightStore} from './FlightStore';
import {RETRY_MESSAGE} from './Persistence';
import type {ToastStore} from './ToastStore';

/** The edits of a custom descriptor, which depend on the entries that use it. */
export class DescriptorLibrary {
  constructor(
    private readonly descriptors: DescriptorStore,
    private readonly flights: FlightStore,
    private readonly toasts: ToastStore,
  ) {}

  /** Returns null, after a toast, if the entries cannot be read. */
  findUsages({id}: CustomDescriptor): EntryModel[] | null {
    try {
      return this.flights.findEntriesWithAnswer(id);
    } catch {
      this.toasts.showError('Could not read your entries', RETRY_MESSAGE);
      return null;
    }
  }

  /** Drafts follow the change. A reviewed sheet keeps its stored results. */
  updateDescriptor(descriptor: CustomDescriptor, {name, defaultAppropriate}: CustomDescriptorFields): boolean {
    const usages = this.findUsages(descriptor);
    if (usages === null) {
      return false;
    }
    const customDescriptors = this.descriptors.customDescriptors.map(item =>
      item.id === descriptor.id ? {...item, name, defaultAppropriate} : item,
    );
    const descriptors = indexDescriptors(customDescriptors);
    const entryUpdates = usages
      .filter(entry => entry.state === 'draft')
      .map(entry =>
        entry.prepareUpdate(
          recomputeResults(entry.record, {...entry.judgingContext, descriptors}, [descriptor.section]),
        ),
      );
    return this.descriptors.saveDescriptors(customDescriptors, entryUpdates);
  }

  /** Refuses a descriptor that is in use. */
  deleteDescriptor(descriptor: CustomDescriptor): boolean {
    return (
      this.findUsages(descriptor)?.length === 0 &&
      this.descriptors.saveDescriptors(this.descriptors.customDescriptors.filter(({id}) => id !== descriptor.id))
    );
  }
}
