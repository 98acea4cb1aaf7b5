import {useState, type ReactElement} from 'react';
import {Banner} from '../../components/Banner';
import {Text} from '../../components/Text';
import {TextField} from '../../components/TextField';
import {decodeText} from '../../domain/decodeText';
import {parseEntryList, type EntryListRow, type SkippedLine} from '../../domain/entryList/parseEntryList';
import {MAX_ENTRIES_PER_FLIGHT, MAX_ENTRY_LIST_BYTES} from '../../domain/limits';
import {STYLES} from '../../guidelines/styleCatalog';
import {FooterActions, FooterButton} from '../shared/FooterActions';
import {Screen} from '../shared/Screen';
import {useServices} from '../shared/ScreenContext';

const TOO_LARGE_MESSAGE = `This file is over ${MAX_ENTRY_LIST_BYTES / 1_000_000} MB, the most that a list can be.`;

interface ListInputProps {
  text: string;
  onChangeText(text: string): void;
  onParsed(rows: EntryListRow[], skippedLines: SkippedLine[]): void;
}

/** The first step of the import: paste or open the list. */
export function ListInput({text, onChangeText, onParsed}: ListInputProps): ReactElement {
  const {documents} = useServices();
  const [error, setError] = useState<string | null>(null);
  const [isReadingFile, setIsReadingFile] = useState(false);

  const parseText = (listText: string): void => {
    const result = parseEntryList(listText, STYLES);
    if (result.status === 'refused') {
      setError(result.message);
    } else {
      // Edit list returns to this field, so it must hold the text of an opened file too.
      onChangeText(listText);
      onParsed(result.rows, result.skippedLines);
    }
  };
  const openFile = async (): Promise<void> => {
    setIsReadingFile(true);
    setError(null);
    try {
      const result = await documents.pickFile(MAX_ENTRY_LIST_BYTES);
      if (result.status === 'picked') {
        parseText(decodeText(result.bytes));
      } else if (result.status === 'tooLarge') {
        setError(TOO_LARGE_MESSAGE);
      }
    } catch {
      setError('The file could not be opened. Try again, or paste its text.');
    }
    setIsReadingFile(false);
  };

  return (
    <Screen
      footer={
        <FooterActions>
          <FooterButton
            label="Open file"
            icon="folderOpen"
            variant="secondary"
            isBusy={isReadingFile}
            onPress={openFile}
          />
          <FooterButton label="Check list" isDisabled={text.trim() === ''} onPress={() => parseText(text)} />
        </FooterActions>
      }
    >
      <Text color="textMuted">
        Paste the organizer’s list or open it as a CSV or text file: an entry number, a style and any special
        ingredients on each line.
      </Text>
      {error !== null && (
        <Banner tone="offStyle" icon="triangleAlert">
          {error}
        </Banner>
      )}
      <TextField
        label="Entry list"
        placeholder={'For example:\n1042 21A\n1043 Hazy IPA\n1044 29A sour cherries'}
        hint={`Up to ${MAX_ENTRIES_PER_FLIGHT} entries. You check them before they are added.`}
        multiline
        minLineCount={7}
        autoCapitalize="none"
        autoCorrect={false}
        value={text}
        onChangeText={changedText => {
          setError(null);
          onChangeText(changedText);
        }}
      />
    </Screen>
  );
}
