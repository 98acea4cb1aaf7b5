import {getAdviceId} from '../domain/comments/adviceIds';
import type {CustomDescriptor, CustomDescriptorFields} from '../domain/customDescriptor';
import type {Evaluation} from '../domain/evaluation';
import {evaluateEntry, recomputeResults, type JudgingContext} from '../domain/results';
import {indexDescriptors, type DescriptorStore} from './DescriptorStore';
import type {EntryModel} from './EntryModel';
import type {FlightStore} from './FlightStore';
import {describeProtection, RETRY_MESSAGE} from './Persistence';
import type {ToastStore} from './ToastStore';

function findAdviceId({assessments, style}: Evaluation, descriptorId: string): string | undefined {
  const assessment = assessments.find(({descriptor}) => descriptor.id === descriptorId);
  return assessment && getAdviceId(assessment, style);
}

/** The advice id of a custom descriptor contains its name. The old id stays, since another section may share it. */
function migrateAdviceIds(entry: EntryModel, context: JudgingContext, descriptorId: string): string[] {
  const {acceptedAdviceIds} = entry.record;
  const previousId = findAdviceId(entry.evaluation, descriptorId);
  const adviceId = findAdviceId(evaluateEntry(entry.record, context), descriptorId);
  const isAccepted = acceptedAdviceIds.some(id => id === previousId);
  return isAccepted && adviceId !== undefined ? [...new Set([...acceptedAdviceIds, adviceId])] : acceptedAdviceIds;
}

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
    } catch (error) {
      this.toasts.showError('Could not read your entries', describeProtection(error) ?? RETRY_MESSAGE);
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
    const entryUpdates = usages.map(entry => {
      const context = {...entry.judgingContext, descriptors};
      const record = {...entry.record, acceptedAdviceIds: migrateAdviceIds(entry, context, descriptor.id)};
      return entry.prepareUpdate(
        entry.state === 'draft' ? recomputeResults(record, context, [descriptor.section]) : record,
      );
    });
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
