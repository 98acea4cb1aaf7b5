import {observer} from 'mobx-react-lite';
import {RowFrame, type RowEdges} from '../../components/ListRow';
import {SwipeToDelete} from '../../components/SwipeToDelete';
import {Text} from '../../components/Text';
import {formatCount} from '../../domain/text';
import type {EntryModel} from '../../stores/EntryModel';
import {useEntryDeletion} from '../shared/deletionHooks';
import {STATE_BADGES} from '../shared/entryDisplay';
import {EntryHeading} from '../shared/EntryHeading';
import {getOpenRoutes} from '../shared/entryRoutes';
import {useNavigator} from '../shared/ScreenContext';

export const EntryRow = observer(function EntryRow({entry, ...edges}: RowEdges & {entry: EntryModel}) {
  const navigator = useNavigator();
  const requestDeletion = useEntryDeletion();
  const {total} = entry;
  const accessibilityLabel = [
    `Entry ${entry.getField('entryNumber')}`,
    STATE_BADGES[entry.state].label,
    entry.styleLabel,
    total === null ? 'no total yet' : formatCount(total, 'point'),
  ].join(', ');

  return (
    <RowFrame {...edges}>
      <SwipeToDelete
        accessibilityLabel={accessibilityLabel}
        onPress={() => navigator.navigate(...getOpenRoutes(entry))}
        onDelete={() => requestDeletion(entry)}
      >
        <EntryHeading entry={entry} />
        <Text variant="score" color={total === null ? 'textMuted' : 'text'}>
          {total ?? '–'}
        </Text>
      </SwipeToDelete>
    </RowFrame>
  );
});
