import {observer} from 'mobx-react-lite';
import {useContext, useRef, useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Row, Stack} from '../../components/Stack';
import {Heading, Text} from '../../components/Text';
import {TextField} from '../../components/TextField';
import {ViewportContext} from '../../components/ViewportContext';
import {findExcessiveGap, parseTotal, proposeConsensusScore} from '../../domain/consensus';
import {applyPrintedChanges} from '../../domain/entry';
import {MAX_TOTAL} from '../../domain/sections';
import {formatCount} from '../../domain/text';
import type {EntryModel} from '../../stores/EntryModel';
import {SPACING} from '../../theme/tokens';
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
    const parsedTotal = parseTotal(text);
    setInvalidText(parsedTotal !== null || text === '' ? null : text);
    onChange(parsedTotal);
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
  const {scrollIntoView} = useContext(ViewportContext);
  const comparisonRef = useRef<View>(null);
  // Only an edit scrolls to the result; the first layout must leave Review at its top.
  const [wasEdited, setWasEdited] = useState(false);
  const {total} = entry;
  const {coJudge, scoreTolerance} = entry.flight.record;
  const coJudgeTotal = entry.getField('coJudgeTotal');
  const consensusScore = entry.getField('consensusScore');
  const hasBothTotals = total !== null && coJudgeTotal !== null;
  const proposedScore = hasBothTotals ? proposeConsensusScore(total, coJudgeTotal) : null;
  const gap = hasBothTotals ? findExcessiveGap(total, coJudgeTotal, scoreTolerance) : null;

  const setCoJudgeTotal = (value: number | null): void => {
    setWasEdited(true);
    entry.applyEdit(record => ({...record, coJudgeTotal: value}));
  };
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
      <View
        ref={comparisonRef}
        onLayout={() => wasEdited && scrollIntoView(comparisonRef.current)}
        style={{gap: SPACING.sm}}
      >
        <Row gap="md" align="flex-start">
          <TotalField label="Co-judge’s total" total={coJudgeTotal} onChange={setCoJudgeTotal} />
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
      </View>
    </Card>
  );
});
