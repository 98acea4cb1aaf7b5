import {observer} from 'mobx-react-lite';
import {useState, type ReactElement} from 'react';
import {ScrollView, View} from 'react-native';
import {StyleSheet} from 'react-native-unistyles';
import {Icon} from '../../components/Icon';
import {Pulse} from '../../components/Motion';
import {Stack} from '../../components/Stack';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {getFinalScore} from '../../domain/entry';
import {MAX_SECTION_SCORES, SECTION_LABELS, SECTIONS, type Section} from '../../domain/sections';
import type {EntryModel} from '../../stores/EntryModel';
import {MIN_TOUCH_SIZE, RADII, SPACING, type Colors} from '../../theme/tokens';

interface StepProps {
  entry: EntryModel;
  onSelect(section: Section): void;
}

const StepTab = observer(function StepTab({entry, section, onSelect}: StepProps & {section: Section}) {
  const isCurrent = entry.getField('currentSection') === section;
  const score = getFinalScore(entry.getResult(section));
  const maxScore = MAX_SECTION_SCORES[section];
  const textProps = {
    variant: isCurrent ? 'captionStrong' : 'caption',
    color: isCurrent ? 'text' : 'textMuted',
    align: 'center',
  } as const;
  const restingColor = score === null ? 'border' : 'inStyle';
  return (
    <Touchable
      role="tab"
      aria-label={`${SECTION_LABELS[section]}, ${score === null ? 'no score yet' : `${score} of ${maxScore}`}`}
      aria-selected={isCurrent}
      onPress={() => onSelect(section)}
      style={styles.tab}
    >
      <View style={styles.indicator(isCurrent ? 'accent' : restingColor)} />
      <Text {...textProps}>{SECTION_LABELS[section]}</Text>
      <Pulse value={score}>
        <Text {...textProps}>{score === null ? '–' : `${score}/${maxScore}`}</Text>
      </Pulse>
    </Touchable>
  );
});

const SpecialInfoLine = observer(function SpecialInfoLine({entry}: {entry: EntryModel}) {
  const [isExpanded, setIsExpanded] = useState(false);
  const specialInfo = entry.getField('specialInfo');
  if (specialInfo === null) {
    return null;
  }
  return (
    <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)} style={styles.specialInfo}>
      <Icon name="info" size={16} color="link" />
      <Text variant="secondary" numberOfLines={isExpanded ? undefined : 2} isFlexible>
        {specialInfo}
      </Text>
    </Touchable>
  );
});

export function StepHeader({entry, onSelect}: StepProps): ReactElement {
  return (
    <Stack gap="xs">
      {/* The tabs scroll sideways when large text makes them wider than the window. */}
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={FULL_BLEED}
        contentContainerStyle={{flexGrow: 1}}
      >
        <View role="tablist" style={styles.tabs}>
          {SECTIONS.map(section => (
            <StepTab key={section} entry={entry} section={section} onSelect={onSelect} />
          ))}
        </View>
      </ScrollView>
      <SpecialInfoLine entry={entry} />
    </Stack>
  );
}

const FULL_BLEED = {marginHorizontal: -SPACING.sm};

const styles = StyleSheet.create(({colors}) => ({
  tabs: {flexDirection: 'row', flexGrow: 1, gap: 3},
  tab: {flexGrow: 1, minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, paddingBottom: 2},
  indicator: (color: keyof Colors) => ({height: 4, marginBottom: 6, borderRadius: 2, backgroundColor: colors[color]}),
  specialInfo: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.field,
    backgroundColor: colors.accentTint,
  },
}));
