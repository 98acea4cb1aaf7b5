import {useState, type ReactElement} from 'react';
import type {EntryListRow, SkippedLine} from '../../domain/entryList/parseEntryList';
import type {FlightModel} from '../../stores/FlightModel';
import {useDiscardGuard} from '../shared/navigationHooks';
import {ListInput} from './ListInput';
import {ListReview} from './ListReview';

export function EntryImportScreen({flight}: {flight: FlightModel}): ReactElement {
  const [text, setText] = useState('');
  const [parsedList, setParsedList] = useState<{rows: EntryListRow[]; skippedLines: SkippedLine[]} | null>(null);
  useDiscardGuard(text.trim() !== '' || parsedList !== null);

  return parsedList === null ? (
    <ListInput
      text={text}
      onChangeText={setText}
      onParsed={(rows, skippedLines) => setParsedList({rows, skippedLines})}
    />
  ) : (
    <ListReview
      flight={flight}
      initialRows={parsedList.rows}
      skippedLines={parsedList.skippedLines}
      onBack={() => setParsedList(null)}
    />
  );
}
