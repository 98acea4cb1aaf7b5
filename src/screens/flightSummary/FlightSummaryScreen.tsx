import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {Field} from '../../components/Field';
import {getRowEdges, ListHeading} from '../../components/ListRow';
import {Segments, type SegmentOption} from '../../components/Segments';
import {Stack} from '../../components/Stack';
import {formatRankLabel, rankEntries} from '../../domain/ranking';
import type {SummaryFormat} from '../../stores/ExportStore';
import type {DeliveryMethod} from '../../stores/FileDelivery';
import type {FlightModel} from '../../stores/FlightModel';
import {DeliveryActions} from '../shared/FooterActions';
import {useTopBar} from '../shared/navigationHooks';
import {ListScreen} from '../shared/Screen';
import {useStores} from '../shared/ScreenContext';
import {SummaryRow} from './SummaryRow';

const FORMAT_OPTIONS: SegmentOption<SummaryFormat>[] = [
  {value: 'pdf', label: 'PDF'},
  {value: 'csv', label: 'CSV'},
];

export const FlightSummaryScreen = observer(function FlightSummaryScreen({flight}: {flight: FlightModel}) {
  const {exporter, toasts} = useStores();
  const [format, setFormat] = useState<SummaryFormat>('pdf');
  const rankedEntries = rankEntries(flight.entries.map(({record}) => record));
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
      ListHeaderComponent={
        <Stack gap="none">
          <Field label="Export as" hint={exporter.getFlightFileName(flight, 'summary', format)}>
            <Segments label="Export as" options={FORMAT_OPTIONS} selectedValue={format} onSelect={setFormat} />
          </Field>
          <ListHeading>Ranked by agreed score, else your own. “=” is a tie.</ListHeading>
        </Stack>
      }
      footer={<DeliveryActions onDeliver={exportSummary} />}
    />
  );
});
