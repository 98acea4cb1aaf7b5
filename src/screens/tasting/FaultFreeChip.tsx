import {observer} from 'mobx-react-lite';
import {ToggleChip} from '../../components/Chip';
import {setFaultFree} from '../../domain/answerEdits';
import {getSectionAssessments} from '../../domain/evaluation';
import type {DescriptorSection} from '../../domain/sections';
import {joinWords} from '../../domain/text';
import type {EntryModel} from '../../stores/EntryModel';
import {useServices, useStores} from '../shared/ScreenContext';

interface FaultFreeChipProps {
  entry: EntryModel;
  section: DescriptorSection;
}

/** Ticking it clears the section's faults, so it asks first when the judge has recorded one. */
export const FaultFreeChip = observer(function FaultFreeChip({entry, section}: FaultFreeChipProps) {
  const {tasting} = useStores();
  const {dialogs} = useServices();

  const changeFlag = async (isFaultFree: boolean): Promise<void> => {
    const faultNames = getSectionAssessments(entry.evaluation, section)
      .filter(({descriptor, value}) => descriptor.kind === 'fault' && value > 0)
      .map(({descriptor}) => descriptor.name);
    const isConfirmed =
      faultNames.length === 0 ||
      (await dialogs.requestConfirmation({
        title: `Clear ${joinWords(faultNames)}?`,
        message: '“None of these” removes the faults that you recorded in this step.',
        confirmLabel: 'Clear',
        cancelLabel: 'Keep',
        isDestructive: true,
      }));
    if (isConfirmed) {
      tasting.setLastAnswerId(`${section}.faults`);
      entry.applyEdit((record, context) => setFaultFree(record, context, section, isFaultFree));
    }
  };

  return (
    <ToggleChip label="None of these" tone="inStyle" isChecked={entry.isFaultFree(section)} onChange={changeFlag} />
  );
});
