import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {View} from 'react-native';
import {Chip, ToggleChip} from '../../components/Chip';
import {Icon} from '../../components/Icon';
import {RowContent, RowFrame, type RowEdges} from '../../components/ListRow';
import {FadeIn} from '../../components/Motion';
import {Segments} from '../../components/Segments';
import {Row, Stack} from '../../components/Stack';
import {Text} from '../../components/Text';
import {applyPrintedChanges, AWARD_LABELS, AWARD_RANKS, type AwardRank, type Entry} from '../../domain/entry';
import type {EntryModel} from '../../stores/EntryModel';
import {EntryHeading} from '../shared/EntryHeading';

const AWARD_OPTIONS = AWARD_RANKS.map(awardRank => ({
  value: awardRank,
  label: AWARD_LABELS[awardRank].replace(' ', '\n'),
  accessibilityLabel: AWARD_LABELS[awardRank],
}));

interface SummaryRowProps extends RowEdges {
  entry: EntryModel;
  /** Empty for an entry without a score. */
  rankLabel: string;
  score: number | null;
}

export const SummaryRow = observer(function SummaryRow({entry, rankLabel, score, ...edges}: SummaryRowProps) {
  const [isAwardOpen, setIsAwardOpen] = useState(false);
  const entryNumber = entry.getField('entryNumber');
  const awardRank = entry.getField('awardRank');
  const awardLabel = awardRank === null ? 'Place' : AWARD_LABELS[awardRank];

  const saveChanges = (changes: Partial<Entry>): boolean =>
    entry.applyEdit(record => applyPrintedChanges(record, changes));
  const selectAward = (selectedRank: AwardRank): void => {
    saveChanges({awardRank: selectedRank === awardRank ? null : selectedRank});
    setIsAwardOpen(false);
  };

  return (
    <RowFrame {...edges}>
      <RowContent>
        <Stack gap="xs" isFlexible>
          <Row gap="md">
            <View
              accessible
              role="img"
              aria-label={rankLabel === '' ? 'Not ranked' : `Rank ${rankLabel.replace('=', ', tied')}`}
              style={{minWidth: 26}}
            >
              <Text variant="headline" color="textMuted" align="center">
                {rankLabel || '–'}
              </Text>
            </View>
            <EntryHeading entry={entry} />
            <Stack gap="none" align="flex-end">
              <Text variant="score">{score ?? '–'}</Text>
              {entry.getField('consensusScore') !== null && (
                <Text variant="caption" color="textMuted">{`own ${entry.total ?? '–'}`}</Text>
              )}
            </Stack>
          </Row>
          {score !== null && (
            <Row justify="flex-end" wraps>
              <ToggleChip
                label="Mini-BOS"
                accessibilityLabel={`Mini-BOS, entry ${entryNumber}`}
                isChecked={entry.getField('advancesToMiniBos')}
                onChange={advancesToMiniBos => saveChanges({advancesToMiniBos})}
              />
              <Chip
                label={awardLabel}
                aria-label={`${awardLabel}, entry ${entryNumber}`}
                aria-expanded={isAwardOpen}
                tone={awardRank && 'accent'}
                trailing={<Icon name={isAwardOpen ? 'chevronUp' : 'chevronDown'} size={15} color="textMuted" />}
                onPress={() => setIsAwardOpen(!isAwardOpen)}
              />
            </Row>
          )}
          {isAwardOpen && (
            <FadeIn>
              <Segments
                label={`Place of entry ${entryNumber}`}
                options={AWARD_OPTIONS}
                selectedValue={awardRank ?? undefined}
                onSelect={selectAward}
              />
            </FadeIn>
          )}
        </Stack>
      </RowContent>
    </RowFrame>
  );
});
