import {observer} from 'mobx-react-lite';
import {Banner} from '../../components/Banner';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {formatBandRange, getBand} from '../../domain/bands';
import {listUnscoredSections} from '../../domain/entry';
import {computeGuideBand, isAboveGuideBand, type GuideBand} from '../../domain/guideBand';
import {MAX_TOTAL, SECTION_LABELS} from '../../domain/sections';
import {undoSetTotal} from '../../domain/setTotal';
import {joinWords} from '../../domain/text';
import type {EntryModel} from '../../stores/EntryModel';
import {LowTotalReminder} from '../shared/LowTotalReminder';
import {useNavigator} from '../shared/ScreenContext';
import {useSelector} from '../shared/useSelector';
import {TotalCard} from './TotalCard';

function selectGuideBand(entry: EntryModel): GuideBand | null {
  return computeGuideBand(entry.evaluation);
}

function selectUnscoredLabels(entry: EntryModel): string[] {
  return listUnscoredSections(entry.record).map(section => SECTION_LABELS[section]);
}

export const TotalSummary = observer(function TotalSummary({entry}: {entry: EntryModel}) {
  const navigator = useNavigator();
  const guideBand = useSelector(entry, selectGuideBand);
  const unscoredLabels = useSelector(entry, selectUnscoredLabels);
  const {total} = entry;
  const caption = total === null ? `Still needs a score: ${joinWords(unscoredLabels)}.` : 'Tap to set the total';

  const openSetTotal = (): void => navigator.navigate({name: 'SetTotal', ...entry.routeParams});

  return (
    <>
      <Touchable
        aria-label={
          total === null
            ? `No total yet / ${MAX_TOTAL}. ${caption}`
            : `Total ${total} / ${MAX_TOTAL}, ${getBand(total).label}, ${formatBandRange(getBand(total))}. ${caption}`
        }
        accessibilityHint="Opens Set total"
        onPress={openSetTotal}
      >
        <TotalCard entry={entry} total={total} caption={caption} />
      </Touchable>
      {guideBand !== null && isAboveGuideBand(total, guideBand) && (
        <Banner action={{label: 'Set total', onPress: openSetTotal}}>
          {`${guideBand.reason} `}
          <Text variant="label">{`${guideBand.band.label} (${formatBandRange(guideBand.band)})`}</Text>.
        </Banner>
      )}
      {entry.getField('scoresBeforeSetTotal') !== null && (
        <Banner
          tone="neutral"
          action={{label: 'Undo', accessibilityLabel: 'Undo Set total', onPress: () => entry.applyEdit(undoSetTotal)}}
        >
          Your total was spread over the sections.
        </Banner>
      )}
      <LowTotalReminder total={total} />
    </>
  );
});
