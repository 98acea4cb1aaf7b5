import {observer} from 'mobx-react-lite';
import {Touchable} from '../../components/Touchable';
import {formatBandRange, getBand} from '../../domain/bands';
import {listUnscoredSections} from '../../domain/entry';
import {MAX_TOTAL, SECTION_LABELS} from '../../domain/sections';
import {joinWords} from '../../domain/text';
import type {EntryModel} from '../../stores/EntryModel';
import {useNavigator} from '../shared/ScreenContext';
import {useSelector} from '../shared/useSelector';
import {TotalCard} from './TotalCard';
import {TotalNotice} from './TotalNotice';

function selectCaption(entry: EntryModel): string | null {
  const labels = listUnscoredSections(entry.record).map(section => SECTION_LABELS[section]);
  return labels.length === 0 ? null : `Still needs a score: ${joinWords(labels)}.`;
}

export const TotalSummary = observer(function TotalSummary({entry}: {entry: EntryModel}) {
  const navigator = useNavigator();
  const caption = useSelector(entry, selectCaption);
  const {total} = entry;
  const accessibilityLabel =
    total === null
      ? `No total yet / ${MAX_TOTAL}. ${caption}`
      : `Total ${total} / ${MAX_TOTAL}, ${getBand(total).label}, ${formatBandRange(getBand(total))}`;

  const openSetTotal = (): void => navigator.navigate({name: 'SetTotal', ...entry.routeParams});

  return (
    <>
      <Touchable aria-label={accessibilityLabel} accessibilityHint="Opens Set total" onPress={openSetTotal}>
        <TotalCard entry={entry} total={total} caption={caption} />
      </Touchable>
      <TotalNotice entry={entry} onSetTotal={openSetTotal} />
    </>
  );
});
