import {setAnswer} from '../../domain/answerEdits';
import type {Answer} from '../../domain/assessment';
import type {Descriptor} from '../../domain/descriptor';
import type {EntryModel} from '../../stores/EntryModel';
import {useStores} from '../shared/ScreenContext';

/** Returns the function that stores an answer (null clears it) and shows its sentence in the footer. */
export function useAnswerEditor(entry: EntryModel): (descriptor: Descriptor, answer: Answer | null) => boolean {
  const {tasting} = useStores();
  return (descriptor, answer) => {
    tasting.setLastAnswerId(descriptor.id);
    return entry.applyEdit((record, context) => setAnswer(record, context, descriptor, answer));
  };
}
