import {useState, type ReactElement} from 'react';
import {Banner} from '../../components/Banner';
import {Card} from '../../components/Card';
import {getRowEdges, ListHeaderStack, ListHeading} from '../../components/ListRow';
import {Text} from '../../components/Text';
import type {EntrySetup} from '../../domain/entry';
import type {EntryListRow, SkippedLine} from '../../domain/entryList/parseEntryList';
import {findRowProblems} from '../../domain/entryList/rowProblems';
import {convertEmptyToNull} from '../../domain/fieldSchemas';
import {MAX_ENTRIES_PER_FLIGHT} from '../../domain/limits';
import {formatCount, joinWords} from '../../domain/text';
import {STYLES} from '../../guidelines/styleCatalog';
import type {FlightModel} from '../../stores/FlightModel';
import {confirmDiscard} from '../shared/confirmations';
import {FooterActions, FooterButton} from '../shared/FooterActions';
import {ListScreen} from '../shared/Screen';
import {useNavigator, useServices, useStores} from '../shared/ScreenContext';
import {ImportRow} from './ImportRow';

const MAX_LISTED_SKIPPED_LINES = 200;

function convertToSetups(rows: readonly EntryListRow[]): EntrySetup[] {
  return rows.flatMap(({entryNumber, styleId, specialInfo}) =>
    styleId === null
      ? []
      : {
          entryNumber: entryNumber.trim(),
          styleId,
          baseStyleId: null,
          specialInfo: convertEmptyToNull(specialInfo.trim()),
          isBottleAcceptable: false,
          bottleNotes: null,
        },
  );
}

function SkippedLines({skippedLines}: {skippedLines: readonly SkippedLine[]}): ReactElement {
  const unlistedCount = skippedLines.length - MAX_LISTED_SKIPPED_LINES;
  const lines = skippedLines
    .slice(0, MAX_LISTED_SKIPPED_LINES)
    .map(({lineNumber, text}) => `Line ${lineNumber}: ${text}`);
  return (
    <>
      <ListHeading>Not read as entries</ListHeading>
      <Card color="controlBackground">
        <Text variant="secondary">
          {[...lines, ...(unlistedCount > 0 ? [`and ${unlistedCount} more`] : [])].join('\n')}
        </Text>
      </Card>
    </>
  );
}

interface ListReviewProps {
  flight: FlightModel;
  initialRows: EntryListRow[];
  skippedLines: SkippedLine[];
  onBack(): void;
}

/** The second step of the import: what was understood, with each problem fixable in its row. */
export function ListReview({flight, initialRows, skippedLines, onBack}: ListReviewProps): ReactElement {
  const {toasts} = useStores();
  const {dialogs} = useServices();
  const navigator = useNavigator();
  const [rows, setRows] = useState(initialRows);
  // Read once: after adding, every row would be a duplicate while the modal closes.
  const [{existingNumbers, remainingCapacity}] = useState(() => ({
    existingNumbers: flight.entries.map(({record}) => record.entryNumber),
    remainingCapacity: flight.remainingCapacity,
  }));
  const problems = findRowProblems(rows, existingNumbers, STYLES);
  const problemLineNumbers = rows
    .filter((_, index) => problems[index] !== null)
    .map(({lineNumber}) => String(lineNumber));
  const excessCount = rows.length - remainingCapacity;
  const entryCountLabel = formatCount(rows.length, 'entry', 'entries');

  const changeRow = ({lineNumber}: EntryListRow, changes: Partial<EntryListRow>): void =>
    setRows(currentRows => currentRows.map(row => (row.lineNumber === lineNumber ? {...row, ...changes} : row)));
  const addEntries = (): void => {
    if (navigator.isActive() && flight.addEntries(convertToSetups(rows))) {
      navigator.goBack();
      toasts.showSuccess(`${entryCountLabel} added`);
    }
  };
  const editList = async (): Promise<void> => {
    const message = 'The list goes back to how it was before you changed its lines here.';
    if (rows === initialRows || (await confirmDiscard(dialogs, 'Discard your corrections?', message))) {
      onBack();
    }
  };

  return (
    <ListScreen
      data={rows}
      keyExtractor={({lineNumber}) => String(lineNumber)}
      renderItem={({item, index}) => (
        <ImportRow
          {...getRowEdges(index, rows.length)}
          flightId={flight.id}
          row={item}
          problem={problems[index] ?? null}
          onChange={changes => changeRow(item, changes)}
          onRemove={() => setRows(rows.filter(row => row !== item))}
        />
      )}
      ListHeaderComponent={
        <ListHeaderStack gap="sm">
          {problemLineNumbers.length > 0 ? (
            <Banner tone="offStyle" icon="triangleAlert">
              {`Fix or leave out ${problemLineNumbers.length === 1 ? 'line' : 'lines'} ${joinWords(problemLineNumbers)}.`}
            </Banner>
          ) : (
            <Banner tone="inStyle" icon="circleCheck">{`${entryCountLabel} understood. Tap one to change it.`}</Banner>
          )}
          {excessCount > 0 && (
            <Banner tone="offStyle" icon="triangleAlert">
              {`A flight holds up to ${MAX_ENTRIES_PER_FLIGHT} entries. Leave out ${excessCount}, or start another flight.`}
            </Banner>
          )}
          {skippedLines.length > 0 && (
            <Banner
              tone="neutral"
              icon="info"
            >{`${formatCount(skippedLines.length, 'line')} not read as an entry, shown at the end.`}</Banner>
          )}
        </ListHeaderStack>
      }
      ListFooterComponent={skippedLines.length > 0 ? <SkippedLines skippedLines={skippedLines} /> : null}
      footer={
        <FooterActions>
          <FooterButton label="Edit list" variant="secondary" onPress={editList} />
          <FooterButton
            label={`Add ${entryCountLabel}`}
            isDisabled={rows.length === 0 || problemLineNumbers.length > 0 || excessCount > 0}
            onPress={addEntries}
          />
        </FooterActions>
      }
    />
  );
}
