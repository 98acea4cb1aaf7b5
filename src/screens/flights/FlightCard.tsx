import {observer} from 'mobx-react-lite';
import {View} from 'react-native';
import {Badge} from '../../components/Badge';
import {Icon} from '../../components/Icon';
import {RowFrame, SINGLE_ROW} from '../../components/ListRow';
import {Row, Stack} from '../../components/Stack';
import {SwipeToDelete} from '../../components/SwipeToDelete';
import {Text} from '../../components/Text';
import {formatCount, joinDetails} from '../../domain/text';
import type {FlightModel} from '../../stores/FlightModel';
import {SPACING} from '../../theme/tokens';
import {useFlightDeletion} from '../shared/deletionHooks';
import {EntryGlass} from '../shared/entryDisplay';
import {getFlightRoute} from '../shared/entryRoutes';
import {useNavigator} from '../shared/ScreenContext';
import {useShortDate} from '../shared/useShortDate';

const MAX_GLASS_COUNT = 16;

export const FlightCard = observer(function FlightCard({flight}: {flight: FlightModel}) {
  const navigator = useNavigator();
  const requestDeletion = useFlightDeletion();
  const shortDate = useShortDate(flight.record.date);
  const {record, entries} = flight;
  const details = joinDetails([record.competitionName, shortDate]);
  const finalizedCount = flight.finalizedEntries.length;
  const isComplete = entries.length > 0 && finalizedCount === entries.length;
  const entryCountLabel = formatCount(entries.length, 'entry', 'entries');
  const finalizedLabel = `${finalizedCount} finalized`;
  const partialTone = finalizedCount > 0 ? 'accent' : 'neutral';

  return (
    <RowFrame {...SINGLE_ROW}>
      <SwipeToDelete
        accessibilityLabel={[record.name, details, entryCountLabel, finalizedLabel].join(', ')}
        onPress={() => navigator.navigate(getFlightRoute(flight.id))}
        onDelete={() => requestDeletion(flight)}
      >
        <View style={{flex: 1, gap: SPACING.sm, paddingVertical: SPACING.xs}}>
          <Row>
            <Stack gap="none" isFlexible>
              <Text variant="title">{record.name}</Text>
              <Text variant="secondary" color="textMuted">
                {details}
              </Text>
            </Stack>
            <Icon name="chevronRight" color="textMuted" />
          </Row>
          {entries.length > 0 && (
            <Row gap="xs" wraps>
              {entries.slice(0, MAX_GLASS_COUNT).map(entry => (
                <EntryGlass key={entry.id} entry={entry} height={33} />
              ))}
              {entries.length > MAX_GLASS_COUNT && (
                <Text variant="label" color="textMuted">
                  …
                </Text>
              )}
            </Row>
          )}
          <Row justify="space-between" wraps>
            <Text variant="secondary" color="textMuted">
              {entryCountLabel}
            </Text>
            <Badge
              label={finalizedLabel}
              tone={isComplete ? 'inStyle' : partialTone}
              icon={isComplete ? 'check' : undefined}
            />
          </Row>
        </View>
      </SwipeToDelete>
    </RowFrame>
  );
});
