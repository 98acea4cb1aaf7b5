import {useState, type ReactElement} from 'react';
import {IconButton} from '../../components/Button';
import {Icon} from '../../components/Icon';
import {ListRow, RowContent, RowFrame, type RowEdges} from '../../components/ListRow';
import {Row, Stack} from '../../components/Stack';
import {StyleTile} from '../../components/StyleTile';
import {Text} from '../../components/Text';
import {TextField} from '../../components/TextField';
import type {EntryListRow} from '../../domain/entryList/parseEntryList';
import type {RowProblem} from '../../domain/entryList/rowProblems';
import {joinDetails} from '../../domain/text';
import {findStyle} from '../../guidelines/styleCatalog';
import {StyleField} from '../shared/StyleField';
import {useStylePicker} from '../shared/useStylePicker';

interface ImportRowProps extends RowEdges {
  flightId: string;
  row: EntryListRow;
  problem: RowProblem | null;
  onChange(changes: Partial<EntryListRow>): void;
  onRemove(): void;
}

export function ImportRow({flightId, row, problem, onChange, onRemove, ...edges}: ImportRowProps): ReactElement {
  const pickStyle = useStylePicker(flightId);
  const [wasOpened, setWasOpened] = useState(false);
  const style = row.styleId === null ? undefined : findStyle(row.styleId);

  // Typing keeps the row open, so that its field does not unmount on the keystroke that fixes the problem.
  const changeRow = (changes: Partial<EntryListRow>): void => {
    setWasOpened(true);
    onChange(changes);
  };
  const getError = (field: RowProblem['field']): string | null => (problem?.field === field ? problem.message : null);

  if (problem === null && !wasOpened && style !== undefined) {
    return (
      <ListRow
        {...edges}
        title={row.entryNumber}
        subtitle={joinDetails([style.name, row.specialInfo])}
        leading={<StyleTile style={style} />}
        trailing={<Icon name="chevronDown" color="textMuted" />}
        onPress={() => setWasOpened(true)}
      />
    );
  }
  return (
    <RowFrame {...edges}>
      <RowContent>
        <Stack gap="sm" isFlexible>
          <Row>
            <Text
              variant="secondary"
              color="textMuted"
              numberOfLines={2}
              isFlexible
            >{`Line ${row.lineNumber}: ${row.sourceText}`}</Text>
            <IconButton label={`Leave out line ${row.lineNumber}`} icon="trash" isPlain onPress={onRemove} />
          </Row>
          <TextField
            label="Entry number"
            autoCapitalize="characters"
            autoCorrect={false}
            returnKeyType="done"
            value={row.entryNumber}
            error={getError('entryNumber')}
            onChangeText={entryNumber => changeRow({entryNumber})}
          />
          <StyleField
            label="Style"
            style={style}
            error={getError('style')}
            onPress={() =>
              pickStyle({
                purpose: 'style',
                candidateStyleIds: row.candidateStyleIds,
                onSelect: ({id}) => onChange({styleId: id}),
              })
            }
          />
          <TextField
            label="Special ingredients"
            isOptional={!style?.needsSpecialInfo}
            returnKeyType="done"
            value={row.specialInfo}
            error={getError('specialInfo')}
            onChangeText={specialInfo => changeRow({specialInfo})}
          />
        </Stack>
      </RowContent>
    </RowFrame>
  );
}
