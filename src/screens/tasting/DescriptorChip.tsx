import {observer} from 'mobx-react-lite';
import {useContext, useRef, type ReactElement} from 'react';
import {View} from 'react-native';
import {StyleSheet} from 'react-native-unistyles';
import {Card} from '../../components/Card';
import {Chip} from '../../components/Chip';
import {Icon} from '../../components/Icon';
import {FadeIn} from '../../components/Motion';
import {TONES, type Tone} from '../../components/tones';
import {ViewportContext} from '../../components/ViewportContext';
import {suggestIntensity} from '../../domain/answerEdits';
import {assessAnswer} from '../../domain/assessment';
import type {Descriptor} from '../../domain/descriptor';
import {getScaleLabel} from '../../domain/scales';
import type {EntryModel} from '../../stores/EntryModel';
import {SPACING} from '../../theme/tokens';
import {DescriptorScale} from './DescriptorScale';
import {useAnswerEditor} from './useAnswerEditor';
import {getVerdictBadge} from './verdictDisplay';

const BAR_INTENSITIES = [1, 2, 3, 4];

function IntensityBars({intensity, tone}: {intensity: number; tone: Tone}): ReactElement {
  return (
    <View style={styles.bars}>
      {BAR_INTENSITIES.map(barIntensity => (
        <View key={barIntensity} style={styles.bar(barIntensity, barIntensity <= intensity, tone)} />
      ))}
    </View>
  );
}

interface DescriptorChipProps {
  entry: EntryModel;
  descriptor: Descriptor;
  isOpen: boolean;
  onOpenChange(descriptorId: string | null): void;
}

function OpenScale({entry, descriptor}: Pick<DescriptorChipProps, 'entry' | 'descriptor'>): ReactElement {
  const {scrollIntoView} = useContext(ViewportContext);
  const viewRef = useRef<View>(null);
  return (
    <FadeIn>
      <View ref={viewRef} onLayout={() => scrollIntoView(viewRef.current)} style={{paddingVertical: SPACING.xs}}>
        <Card color="background" isNested>
          <DescriptorScale entry={entry} descriptor={descriptor} isDetailed />
        </Card>
      </View>
    </FadeIn>
  );
}

/** One tap selects the chip at a suggested intensity. Where there is none, or it is selected, the tap opens its scale. */
export const DescriptorChip = observer(function DescriptorChip({
  entry,
  descriptor,
  isOpen,
  onOpenChange,
}: DescriptorChipProps) {
  const saveAnswer = useAnswerEditor(entry);
  const answer = entry.getAnswer(descriptor.id);
  const assessment = answer && assessAnswer(descriptor, answer, entry.style);
  const badge = assessment && getVerdictBadge(assessment);
  const valueLabel = assessment && getScaleLabel(assessment.scale, assessment.value);
  const tone = badge?.tone === 'neutral' ? 'accent' : (badge?.tone ?? null);

  const pressChip = (): void => {
    const intensity = answer || isOpen ? null : suggestIntensity(descriptor, entry.record.answers, entry.style);
    if (intensity === null) {
      onOpenChange(isOpen ? null : descriptor.id);
    } else {
      saveAnswer(descriptor, {value: intensity, appropriate: null});
    }
  };

  return (
    <>
      <Chip
        label={assessment?.scale.isOrdinal ? `${descriptor.name}: ${valueLabel}` : descriptor.name}
        aria-label={[descriptor.name, valueLabel, badge?.label].filter(Boolean).join(', ')}
        aria-expanded={isOpen}
        tone={tone ?? (isOpen ? 'neutral' : null)}
        trailing={
          <>
            {tone && assessment?.scale.isOrdinal === false && (
              <IntensityBars intensity={assessment.value} tone={tone} />
            )}
            {tone === 'offStyle' && <Icon name="circleAlert" size={14} color="offStyle" />}
          </>
        }
        onPress={pressChip}
      />
      {isOpen && <OpenScale entry={entry} descriptor={descriptor} />}
    </>
  );
});

const styles = StyleSheet.create(({colors}) => ({
  bars: {flexDirection: 'row', alignItems: 'flex-end', gap: 1.5},
  bar: (barIntensity: number, isFilled: boolean, tone: Tone) => ({
    width: 3,
    height: 3 + barIntensity * 2.5,
    borderRadius: 1,
    opacity: isFilled ? 1 : 0.25,
    backgroundColor: colors[TONES[tone].foreground],
  }),
}));
