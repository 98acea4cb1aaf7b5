import {observer} from 'mobx-react-lite';
import {View} from 'react-native';
import {Icon} from '../../components/Icon';
import {ListHeaderStack, RowContent, RowFrame, SINGLE_ROW} from '../../components/ListRow';
import {ProgressBar, type BarSegment} from '../../components/ProgressBar';
import {Row} from '../../components/Stack';
import {Text} from '../../components/Text';
import type {EntryState} from '../../domain/entry';
import type {FlightModel} from '../../stores/FlightModel';
import {SPACING} from '../../theme/tokens';
import {useNavigator} from '../shared/ScreenContext';

const STATE_COLORS = {exported: 'inStyle', reviewed: 'accent', draft: 'controlBackground'} as const;

/** Above this entry count the bar has one segment for each state, because one for each entry would be too narrow. */
const MAX_SEGMENT_COUNT = 24;

function buildSegments(states: readonly EntryState[]): BarSegment[] {
  return states.length <= MAX_SEGMENT_COUNT
    ? states.map(state => ({color: STATE_COLORS[state], weight: 1}))
    : Object.entries(STATE_COLORS).map(([state, color]) => ({
        color,
        weight: states.filter(item => item === state).length,
      }));
}

export const ProgressCard = observer(function ProgressCard({flight}: {flight: FlightModel}) {
  const navigator = useNavigator();
  const {entries, finalizedEntries} = flight;
  return (
    <ListHeaderStack>
      <RowFrame {...SINGLE_ROW}>
        <RowContent onPress={() => navigator.navigate({name: 'FlightSummary', flightId: flight.id})}>
          <View style={{flex: 1, gap: SPACING.md, paddingVertical: SPACING.xs}}>
            <Row justify="space-between" wraps>
              <Text variant="headline">{`${finalizedEntries.length} of ${entries.length} finalized`}</Text>
              <Row gap="xs">
                <Text variant="label" color="link">
                  Summary
                </Text>
                <Icon name="chevronRight" size={16} color="link" />
              </Row>
            </Row>
            <ProgressBar segments={buildSegments(entries.map(({state}) => state))} />
          </View>
        </RowContent>
      </RowFrame>
    </ListHeaderStack>
  );
});
