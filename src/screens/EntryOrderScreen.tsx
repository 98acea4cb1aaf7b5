import {observer} from 'mobx-react-lite';
import {IconButton} from '../components/Button';
import {getRowEdges, ListHeaderStack, RowContent, RowFrame, type RowEdges} from '../components/ListRow';
import {Row} from '../components/Stack';
import {Text} from '../components/Text';
import type {EntryModel} from '../stores/EntryModel';
import type {FlightModel} from '../stores/FlightModel';
import {EntryHeading} from './shared/EntryHeading';
import {ListScreen} from './shared/Screen';

const OrderRow = observer(function OrderRow({entry, ...edges}: RowEdges & {entry: EntryModel}) {
  const entryNumber = entry.getField('entryNumber');
  const moveEntry = (offset: number): boolean => entry.flight.moveEntry(entry, entry.entryIndex + offset);
  return (
    <RowFrame {...edges}>
      <RowContent>
        <EntryHeading entry={entry} />
        <Row gap="xs">
          <IconButton
            label={`Move ${entryNumber} up`}
            icon="arrowUp"
            isDisabled={edges.isFirst}
            onPress={() => moveEntry(-1)}
          />
          <IconButton
            label={`Move ${entryNumber} down`}
            icon="arrowDown"
            isDisabled={edges.isLast}
            onPress={() => moveEntry(1)}
          />
        </Row>
      </RowContent>
    </RowFrame>
  );
});

export const EntryOrderScreen = observer(function EntryOrderScreen({flight: {entries}}: {flight: FlightModel}) {
  return (
    <ListScreen
      data={entries}
      keyExtractor={({id}) => id}
      renderItem={({item, index}) => <OrderRow entry={item} {...getRowEdges(index, entries.length)} />}
      ListHeaderComponent={
        <ListHeaderStack>
          <Text variant="secondary" color="textMuted">
            An entry’s position prints on its sheet, so an exported entry that moves needs exporting again.
          </Text>
        </ListHeaderStack>
      }
    />
  );
});
