import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {View} from 'react-native';
import {Badge} from '../../components/Badge';
import {FieldError} from '../../components/Field';
import {FadeIn} from '../../components/Motion';
import {Segments, type SegmentOption} from '../../components/Segments';
import {Row} from '../../components/Stack';
import {Heading, Text} from '../../components/Text';
import {TONES} from '../../components/tones';
import {Touchable} from '../../components/Touchable';
import {assessAnswer, type Answer} from '../../domain/assessment';
import type {Descriptor} from '../../domain/descriptor';
import {computeDistance} from '../../domain/scales';
import {getScale, type StyleProfile} from '../../domain/style';
import {capitalizeText, joinDetails} from '../../domain/text';
import type {EntryModel} from '../../stores/EntryModel';
import {SPACING} from '../../theme/tokens';
import {ColorSwatches} from './ColorSwatches';
import {useAnswerEditor} from './useAnswerEditor';
import {useScrollTarget} from './useScrollTarget';
import {getDisplayedRange, getVerdictBadge} from './verdictDisplay';

const AUTO_OPTION = {value: null, label: 'Auto'};
const VERDICT_OPTIONS = [
  {value: true, label: 'Appropriate'},
  {value: false, label: 'Inappropriate'},
];

/** Shortens `label` and puts each word on its own line, so that five segments fit a 320 pt window. */
function abbreviateLabel(label: string): string {
  return capitalizeText(label.replace(/^moderate(ly)?/, 'mod.').replace('medium-', 'med. ')).replace(' ', '\n');
}

function buildScaleOptions(descriptor: Descriptor, style: StyleProfile): SegmentOption<number>[] {
  const range = getDisplayedRange(descriptor, style);
  return getScale(descriptor, style).labels.map((label, value) => ({
    value,
    label: abbreviateLabel(label),
    accessibilityLabel: capitalizeText(label),
    isExpected: range !== null && computeDistance(value, range) === 0,
  }));
}

interface DescriptorScaleProps {
  entry: EntryModel;
  descriptor: Descriptor;
  /** Shows `descriptor.reference` and keeps the appropriateness toggle open. */
  isDetailed?: boolean;
}

export const DescriptorScale = observer(function DescriptorScale({
  entry,
  descriptor,
  isDetailed = false,
}: DescriptorScaleProps) {
  const saveAnswer = useAnswerEditor(entry);
  const containerRef = useScrollTarget(descriptor.id);
  const [isToggleOpen, setIsToggleOpen] = useState(false);
  // The half of an answer that cannot be stored yet: a verdict without a value, or a value that still needs a verdict.
  const [partialAnswer, setPartialAnswer] = useState<Partial<Answer>>({});

  const {style} = entry;
  const answer = entry.getAnswer(descriptor.id);
  const {value, appropriate = null} = answer ?? partialAnswer;
  const needsVerdict = descriptor.defaultAppropriate === null;
  const {isScored} = getScale(descriptor, style);
  const badge = answer && isScored ? getVerdictBadge(assessAnswer(descriptor, answer, style)) : null;
  const options = buildScaleOptions(descriptor, style);
  const isColor = descriptor.scaleId === 'color';
  const colorLabel = isColor && value !== undefined ? options[value]?.accessibilityLabel : undefined;

  const changeAnswer = (nextValue: number | undefined, nextAppropriate: boolean | null): void => {
    const isComplete = nextValue !== undefined && (nextAppropriate !== null || !needsVerdict);
    setPartialAnswer(isComplete ? {} : {value: nextValue, appropriate: nextAppropriate});
    if (isComplete) {
      saveAnswer(descriptor, {value: nextValue, appropriate: nextAppropriate});
    } else if (answer !== undefined) {
      saveAnswer(descriptor, null);
    }
  };
  const selectValue = (selectedValue: number): void =>
    selectedValue === value ? changeAnswer(undefined, null) : changeAnswer(selectedValue, appropriate);

  return (
    <View ref={containerRef} collapsable={false} style={{gap: SPACING.sm}}>
      <Row justify="space-between" wraps>
        <View style={{maxWidth: '100%'}}>
          <Heading>{joinDetails([descriptor.name, colorLabel ?? null])}</Heading>
          {isDetailed && descriptor.reference !== '' && (
            <Text variant="secondary" color="textMuted">
              {capitalizeText(descriptor.reference)}
            </Text>
          )}
        </View>
        {badge && isDetailed && <Badge {...badge} />}
        {badge && !isDetailed && (
          <Touchable
            aria-label={`${descriptor.name}: ${badge.label}`}
            aria-expanded={isToggleOpen}
            onPress={() => setIsToggleOpen(!isToggleOpen)}
            style={BADGE_TARGET}
          >
            <Badge {...badge} />
          </Touchable>
        )}
      </Row>
      {isColor ? (
        <ColorSwatches entry={entry} options={options} selectedValue={value} onSelect={selectValue} />
      ) : (
        <Segments
          label={descriptor.name}
          options={options}
          selectedValue={value}
          selectedColor={badge === null || badge.tone === 'neutral' ? 'text' : TONES[badge.tone].foreground}
          onSelect={selectValue}
        />
      )}
      {isScored && (isDetailed || (isToggleOpen && badge !== null)) && (
        <FadeIn>
          <Segments<boolean | null>
            label={`${descriptor.name} appropriateness`}
            options={needsVerdict ? VERDICT_OPTIONS : [AUTO_OPTION, ...VERDICT_OPTIONS]}
            selectedValue={appropriate}
            onSelect={selectedVerdict => changeAnswer(value, selectedVerdict)}
          />
        </FadeIn>
      )}
      {answer === undefined && value !== undefined && (
        <FieldError>Pick Appropriate or Inappropriate to record this.</FieldError>
      )}
    </View>
  );
});

/** Extends the 20 pt badge to a 44 pt target without moving it. */
const BADGE_TARGET = {paddingVertical: 12, marginVertical: -12};
