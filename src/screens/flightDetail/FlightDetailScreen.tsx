import {observer} from 'mobx-react-lite';
import {Button, LinkButton} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {getRowEdges, ListHeading} from '../../components/ListRow';
import {Row, Stack} from '../../components/Stack';
import {WarningList} from '../../components/WarningList';
import {listDuplicateNumberWarnings} from '../../domain/exportWarnings';
import {MAX_ENTRIES_PER_FLIGHT} from '../../domain/limits';
import {joinDetails} from '../../domain/text';
import type {TopBarAction} from '../../services';
import type {FlightModel} from '../../stores/FlightModel';
import {FooterActions, FooterButton} from '../shared/FooterActions';
import {useTopBar} from '../shared/navigationHooks';
import {ListScreen} from '../shared/Screen';
import {useNavigator} from '../shared/ScreenContext';
import {useShortDate} from '../shared/useShortDate';
import {EntryRow} from './EntryRow';
import {ProgressCard} from './ProgressCard';

export const FlightDetailScreen = observer(function FlightDetailScreen({flight}: {flight: FlightModel}) {
  const navigator = useNavigator();
  const shortDate = useShortDate(flight.record.date);
  const {id: flightId, record, entries} = flight;
  const finalizedCount = flight.finalizedEntries.length;
  const isFull = flight.remainingCapacity === 0;

  const openImport = (): void => navigator.navigate({name: 'EntryImport', flightId});
  const reorderAction: TopBarAction = {
    icon: 'reorder',
    label: 'Reorder entries',
    onPress: () => navigator.navigate({name: 'EntryOrder', flightId}),
  };
  const editAction: TopBarAction = {
    icon: 'edit',
    label: 'Edit flight',
    onPress: () => navigator.navigate({name: 'FlightForm', flightId}),
  };

  useTopBar({
    title: record.name,
    subtitle: joinDetails([shortDate, `Position ${record.position}`, record.coJudge && `with ${record.coJudge}`]),
    actions: entries.length > 1 ? [reorderAction, editAction] : [editAction],
  });

  const listHeader = (
    <Stack>
      <WarningList warnings={listDuplicateNumberWarnings(entries.map(entry => entry.getField('entryNumber')))} />
      <ProgressCard flight={flight} />
    </Stack>
  );
  const listFooter = isFull ? (
    <ListHeading>{`This flight is full: it holds up to ${MAX_ENTRIES_PER_FLIGHT} entries.`}</ListHeading>
  ) : (
    <Row justify="center">
      <LinkButton label="Add from a list" icon="clipboardList" onPress={openImport} />
    </Row>
  );

  return (
    <ListScreen
      data={entries}
      keyExtractor={({id}) => id}
      renderItem={({item, index}) => <EntryRow entry={item} {...getRowEdges(index, entries.length)} />}
      ListHeaderComponent={entries.length > 0 ? listHeader : null}
      ListFooterComponent={entries.length > 0 ? listFooter : null}
      ListEmptyComponent={
        <EmptyState
          title="No entries yet"
          message="Add each beer as it arrives, or the organizer’s whole list at once."
          glassCount={2}
        >
          <Button label="Add from a list" icon="clipboardList" variant="secondary" onPress={openImport} />
        </EmptyState>
      }
      footer={
        <FooterActions>
          {finalizedCount > 0 && (
            <FooterButton
              label={`Export ${finalizedCount}`}
              icon="share"
              variant="secondary"
              onPress={() => navigator.navigate({name: 'FlightExport', flightId})}
            />
          )}
          <FooterButton
            label="Add entry"
            icon="plus"
            isDisabled={isFull}
            onPress={() => navigator.navigate({name: 'EntrySetup', flightId})}
          />
        </FooterActions>
      }
    />
  );
});
