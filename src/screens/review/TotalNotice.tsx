import {observer} from 'mobx-react-lite';
import type {ReactNode} from 'react';
import {Banner} from '../../components/Banner';
import {Text} from '../../components/Text';
import {formatBandRange} from '../../domain/bands';
import {computeGuideBand, isAboveGuideBand, type GuideBand} from '../../domain/guideBand';
import {findLowTotalReminder, undoSetTotal} from '../../domain/setTotal';
import type {EntryModel} from '../../stores/EntryModel';
import {useSelector} from '../shared/useSelector';

function selectGuideBand(entry: EntryModel): GuideBand | null {
  return computeGuideBand(entry.evaluation);
}

function describeGuideBand({reason, band}: GuideBand): ReactNode {
  return (
    <>
      {`${reason} `}
      <Text variant="label">{`${band.label} (${formatBandRange(band)})`}</Text>.
    </>
  );
}

interface TotalNoticeProps {
  entry: EntryModel;
  onSetTotal(): void;
}

/** Always exactly one banner, so that a stepper does not move when its press changes the message. */
export const TotalNotice = observer(function TotalNotice({entry, onSetTotal}: TotalNoticeProps) {
  const guideBand = useSelector(entry, selectGuideBand);
  const {total} = entry;
  const canUndo = entry.getField('scoresBeforeSetTotal') !== null;
  const isAboveBand = guideBand !== null && isAboveGuideBand(total, guideBand);
  const warning = isAboveBand ? describeGuideBand(guideBand) : findLowTotalReminder(total);
  const hint = canUndo
    ? 'Your total was spread over the sections.'
    : 'Have a total in mind? It can be spread over the sections.';
  const action = canUndo
    ? {label: 'Undo', accessibilityLabel: 'Undo Set total', onPress: () => entry.applyEdit(undoSetTotal)}
    : {label: 'Set total', onPress: onSetTotal};

  return (
    <Banner tone={warning === null ? 'neutral' : 'accent'} minLineCount={2} action={action}>
      {warning ?? hint}
    </Banner>
  );
});
