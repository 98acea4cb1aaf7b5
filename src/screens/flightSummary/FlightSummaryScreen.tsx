import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {View} from 'react-native';
import {getRowEdges, ListHeading} from '../../components/ListRow';
import {Segments, type SegmentOption} from '../../components/Segments';
import {Row, Stack} from '../../components/Stack';
import {Text} from '../../components/Text';
import {WarningList} from '../../components/WarningList';
import {listSharedAwardWarnings} from '../../domain/exportWarnings';
import {formatRankLabel, rankEntries} from '../../domain/ranking';
import type {SummaryFormat} from '../../stores/ExportStore';
import type {DeliveryMethod} from '../../stores/FileDelivery';
import type {FlightModel} from '../../stores/FlightModel';
import {useLayout} from '../../theme/useLayout';
import {DeliveryActions} from '../shared/DeliveryActions';
import {useTopBar} from '../shared/navigationHooks';
import {ListScreen} from '../shared/Screen';
import {useStores} from '../shared/ScreenContext';
import {SummaryRow} from './SummaryRow';

const FORMAT_OPTIONS: SegmentOption<SummaryFormat>[] = [
  {value: 'pdf', label: 'PDF'},
  {value: 'csv', label: 'CSV'},
];

const FORMAT_CONTROL_WIDTH = 104;

export const FlightSummaryScreen = observer(function FlightSummaryScreen({flight}: {flight: FlightModel}) {
  const {exporter, toasts} = useStores();
  const {fontScale} = useLayout();
  const [format, setFormat] = useState<SummaryFormat>('pdf');
  const records = flight.entries.map(({record}) => record);
  const rankedEntries = rankEntries(records);
  useTopBar({title: 'Summary', subtitle: flight.record.name});

  const exportSummary = async (method: DeliveryMethod): Promise<void> => {
    if (await exporter.exportSummary(flight, format, method)) {
      toasts.showSuccess('Summary exported');
    }
  };

  return (
    <ListScreen
      data={rankedEntries}
      keyExtractor={({entry}) => entry.id}
      renderItem={({item, index}) => {
        const entry = flight.findEntry(item.entry.id);
        return entry ? (
          <SummaryRow
            entry={entry}
            rankLabel={formatRankLabel(item)}
            score={item.score}
            {...getRowEdges(index, rankedEntries.length)}
          />
        ) : null;
      }}
      ListHeaderComponent={<ListHeading>By agreed score, else your own. “=” is a tie.</ListHeading>}
      footer={
        <Stack gap="sm">
          <WarningList warnings={listSharedAwardWarnings(records)} />
          <Row gap="md" wraps={fontScale > 1}>
            <View style={{width: FORMAT_CONTROL_WIDTH * fontScale}}>
              <Segments label="Export as" options={FORMAT_OPTIONS} selectedValue={format} onSelect={setFormat} />
            </View>
            <Text variant="caption" color="textMuted" numberOfLines={3} isFlexible>
              {exporter.getFlightFileName(flight, 'summary', format)}
            </Text>
          </Row>
          <DeliveryActions onDeliver={exportSummary} />
        </Stack>
      }
    />
  );
});
