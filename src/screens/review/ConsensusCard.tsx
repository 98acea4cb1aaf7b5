import {observer} from 'mobx-react-lite';
import {useState, type ReactElement} from 'react';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Row, Stack} from '../../components/Stack';
import {Heading, Text} from '../../components/Text';
import {TextField} from '../../components/TextField';
import {findExcessiveGap, proposeConsensusScore} from '../../domain/consensus';
import {applyPrintedChanges} from '../../domain/entry';
import {MAX_TOTAL} from '../../domain/sections';
import {formatCount} from '../../domain/text';
import type {EntryModel} from '../../stores/EntryModel';
import {useNavigator} from '../shared/ScreenContext';

interface TotalFieldProps {
  label: string;
  total: number | null;
  onChange(total: number | null): void;
}

/** Text that is not a total stores null, so an earlier valid prefix of it cannot print. */
function TotalField({label, total, onChange}: TotalFieldProps): ReactElement {
  const [invalidText, setInvalidText] = useState<string | null>(null);
  const showsInvalidText = invalidText !== null && total === null;

  const changeText = (text: string): void => {
    const isValid = /^\d{1,2}$/.test(text.trim()) && Number(text) <= MAX_TOTAL;
    setInvalidText(isValid || text === '' ? null : text);
    onChange(isValid ? Number(text) : null);
  };

  return (
    <Stack isFlexible>
      <TextField
        label={label}
        inputMode="numeric"
        returnKeyType="done"
        value={showsInvalidText ? invalidText : String(total ?? '')}
        error={showsInvalidText ? `Enter 0 to ${MAX_TOTAL}.` : null}
        onChangeText={changeText}
      />
    </Stack>
  );
}

export const ConsensusCard = observer(function ConsensusCard({entry}: {entry: EntryModel}) {
  const navigator = useNavigator();
  const {total} = entry;
  const {coJudge, scoreTolerance} = entry.flight.record;
  const coJudgeTotal = entry.getField('coJudgeTotal');
  const consensusScore = entry.getField('consensusScore');
  const hasBothTotals = total !== null && coJudgeTotal !== null;
  const proposedScore = hasBothTotals ? proposeConsensusScore(total, coJudgeTotal) : null;
  const gap = hasBothTotals ? findExcessiveGap(total, coJudgeTotal, scoreTolerance) : null;

  const setConsensusScore = (score: number | null): boolean =>
    entry.applyEdit(record => applyPrintedChanges(record, {consensusScore: score}));

  return (
    <Card>
      <Stack gap="none">
        <Heading variant="title">Consensus</Heading>
        <Text variant="secondary" color="textMuted">
          {`Optional. The score agreed with ${coJudge ?? 'your co-judge'} prints beside your own.`}
        </Text>
      </Stack>
      <Row gap="md" align="flex-start">
        <TotalField
          label="Co-judge’s total"
          total={coJudgeTotal}
          onChange={value => entry.applyEdit(record => ({...record, coJudgeTotal: value}))}
        />
        <TotalField label="Agreed score" total={consensusScore} onChange={setConsensusScore} />
      </Row>
      {gap !== null && (
        <Banner
          tone="offStyle"
          icon="triangleAlert"
          action={{
            label: 'Set total',
            accessibilityLabel: 'Set total to close the gap',
            onPress: () => navigator.navigate({name: 'SetTotal', ...entry.routeParams}),
          }}
        >
          {`You are ${formatCount(gap, 'point')} apart. This flight allows ${scoreTolerance}.`}
        </Banner>
      )}
      {proposedScore !== null && proposedScore !== consensusScore && (
        <Button
          label={`Agree on the average, ${proposedScore}`}
          variant="secondary"
          onPress={() => setConsensusScore(proposedScore)}
        />
      )}
    </Card>
  );
});
