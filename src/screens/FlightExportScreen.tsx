import {observer} from 'mobx-react-lite';
import {useState, type ReactElement} from 'react';
import {Badge} from '../components/Badge';
import {Banner} from '../components/Banner';
import {Card} from '../components/Card';
import {CheckRow} from '../components/CheckRow';
import {FieldError} from '../components/Field';
import {getRowEdges, ListHeaderStack, RowContent, RowFrame, type RowEdges} from '../components/ListRow';
import {ProgressBar} from '../components/ProgressBar';
import {Row, Stack} from '../components/Stack';
import {Heading, Text} from '../components/Text';
import {formatCount, joinWords} from '../domain/text';
import type {EntryModel} from '../stores/EntryModel';
import type {DeliveryMethod} from '../stores/FileDelivery';
import type {FlightModel} from '../stores/FlightModel';
import {EntryGlass, STATE_BADGES} from './shared/entryDisplay';
import {DeliveryActions} from './shared/DeliveryActions';
import {useTopBar} from './shared/navigationHooks';
import {ListScreen} from './shared/Screen';
import {useStores} from './shared/ScreenContext';
import {UploadNamesOption} from './shared/UploadNamesOption';

function ExportProgress({sheetCount, totalCount}: {sheetCount: number; totalCount: number}): ReactElement {
  const label = `${sheetCount} of ${formatCount(totalCount, 'scoresheet')} ready`;
  return (
    <Stack
      gap="xs"
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={totalCount}
      aria-valuenow={sheetCount}
    >
      <Text variant="secondary" color="textMuted">
        {label}
      </Text>
      <ProgressBar
        segments={[
          {color: 'accent', weight: sheetCount},
          {color: 'controlBackground', weight: totalCount - sheetCount},
        ]}
      />
    </Stack>
  );
}

const SheetRow = observer(function SheetRow({
  entry,
  fileName,
  ...edges
}: RowEdges & {entry: EntryModel; fileName: string}) {
  const warnings = useStores().exporter.listWarnings(entry);
  return (
    <RowFrame {...edges}>
      <RowContent>
        <EntryGlass entry={entry} height={30} />
        <Stack gap="xs" isFlexible>
          <Row justify="space-between" wraps>
            <Text variant="secondary">{fileName}</Text>
            <Badge {...STATE_BADGES[entry.state]} />
          </Row>
          {warnings.map(warning => (
            <FieldError key={warning}>{warning}</FieldError>
          ))}
        </Stack>
      </RowContent>
    </RowFrame>
  );
});

export const FlightExportScreen = observer(function FlightExportScreen({flight}: {flight: FlightModel}) {
  const {exporter} = useStores();
  const [prefersPendingOnly, setPrefersPendingOnly] = useState(false);
  const [finishedSheetCount, setFinishedSheetCount] = useState<number | null>(null);

  const {finalizedEntries, draftEntries} = flight;
  const pendingEntries = finalizedEntries.filter(({state}) => state === 'reviewed');
  const canExportPendingOnly = pendingEntries.length > 0 && pendingEntries.length < finalizedEntries.length;
  const entries = canExportPendingOnly && prefersPendingOnly ? pendingEntries : finalizedEntries;
  const fileNames = exporter.getSheetFileNames(flight);
  const draftNumbers = draftEntries.map(entry => entry.getField('entryNumber'));
  useTopBar({title: 'Hand in', subtitle: flight.record.name});

  const exportFlight = async (method: DeliveryMethod): Promise<void> => {
    await exporter.exportFlight(flight, entries, method, setFinishedSheetCount);
    setFinishedSheetCount(null);
  };

  return (
    <ListScreen
      data={entries}
      keyExtractor={({id}) => id}
      renderItem={({item, index}) => (
        <SheetRow entry={item} fileName={fileNames.get(item.id) ?? ''} {...getRowEdges(index, entries.length)} />
      )}
      ListHeaderComponent={
        <ListHeaderStack>
          <Card gap="xs">
            <Heading variant="title">{`${formatCount(entries.length, 'scoresheet')} and the summary`}</Heading>
            <Text variant="secondary" color="textMuted">
              {exporter.getFlightFileName(flight, 'scoresheets', 'zip')}
            </Text>
            {canExportPendingOnly && (
              <CheckRow
                label={`Only the ${pendingEntries.length} new or changed`}
                isChecked={prefersPendingOnly}
                onChange={setPrefersPendingOnly}
              />
            )}
            <UploadNamesOption
              isChecked={flight.record.usesUploadFileNames}
              onChange={usesUploadFileNames => flight.updateFlight({usesUploadFileNames})}
            />
          </Card>
          {draftNumbers.length > 0 && (
            <Banner icon="triangleAlert">{`Left out, still ${draftNumbers.length === 1 ? 'a draft' : 'drafts'}: ${joinWords(draftNumbers)}.`}</Banner>
          )}
        </ListHeaderStack>
      }
      footer={
        <Stack>
          {finishedSheetCount !== null && (
            <ExportProgress sheetCount={finishedSheetCount} totalCount={entries.length} />
          )}
          <DeliveryActions isDisabled={entries.length === 0} onDeliver={exportFlight} />
        </Stack>
      }
    />
  );
});
