import {observer} from 'mobx-react-lite';
import {useEffect, useRef, useState, type ReactElement} from 'react';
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
import {useLayout} from '../../theme/useLayout';
import {useServices} from '../shared/ScreenContext';

interface StepProps {
  entry: EntryModel;
  currentSection: Section;
  onSelect(section: Section): void;
}

const StepTab = observer(function StepTab({entry, section, currentSection, onSelect}: StepProps & {section: Section}) {
  const isCurrent = section === currentSection;
  const score = getFinalScore(entry.getResult(section));
  const {fontScale} = useLayout();
  const maxScore = MAX_SECTION_SCORES[section];
  const textProps = {
    variant: isCurrent ? 'captionStrong' : 'caption',
    color: isCurrent ? 'text' : 'textMuted',
    align: 'center',
  } as const;
  const inactiveColor = score === null ? 'border' : 'inStyle';
  return (
    <Touchable
      role="tab"
      aria-label={`${SECTION_LABELS[section]}, ${score === null ? 'no score yet' : `${score}/${maxScore}`}`}
      aria-selected={isCurrent}
      onPress={() => onSelect(section)}
      style={styles.tab(fontScale)}
    >
      <View style={styles.indicator(isCurrent ? 'accent' : inactiveColor)} />
      <Text {...textProps}>{SECTION_LABELS[section]}</Text>
      <Pulse value={score}>
        <Text {...textProps}>{score === null ? '–' : `${score}/${maxScore}`}</Text>
      </Pulse>
    </Touchable>
  );
});

const SpecialInfoLine = observer(function SpecialInfoLine({entry}: {entry: EntryModel}) {
  const {dialogs} = useServices();
  const specialInfo = entry.getField('specialInfo');
  if (specialInfo === null) {
    return null;
  }
  return (
    <Touchable
      accessibilityHint="Shows the special ingredients in full"
      onPress={() => dialogs.showMessage('Special ingredients', specialInfo)}
      style={styles.specialInfo}
    >
      <Icon name="info" size={16} color="link" />
      <Text variant="secondary" numberOfLines={2} isFlexible>
        {specialInfo}
      </Text>
    </Touchable>
  );
});

export function StepHeader({entry, currentSection, onSelect}: StepProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const [viewportWidth, setViewportWidth] = useState(0);
  const [contentWidth, setContentWidth] = useState(0);
  const progress = SECTIONS.indexOf(currentSection) / (SECTIONS.length - 1);
  const scrollOffset = progress * Math.max(0, contentWidth - viewportWidth);

  // Large text makes the tabs wider than the window; this keeps the current one in view.
  useEffect(() => scrollViewRef.current?.scrollTo({x: scrollOffset, animated: false}), [scrollOffset]);

  return (
    <Stack gap="xs">
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        style={NEGATIVE_MARGIN}
        contentContainerStyle={{flexGrow: 1}}
        onLayout={({nativeEvent}) => setViewportWidth(nativeEvent.layout.width)}
        onContentSizeChange={setContentWidth}
      >
        <View role="tablist" style={styles.tabs}>
          {SECTIONS.map(section => (
            <StepTab
              key={section}
              entry={entry}
              section={section}
              currentSection={currentSection}
              onSelect={onSelect}
            />
          ))}
        </View>
      </ScrollView>
      <SpecialInfoLine entry={entry} />
    </Stack>
  );
}

const NEGATIVE_MARGIN = {marginHorizontal: -SPACING.sm};

const styles = StyleSheet.create(({colors}) => ({
  tabs: {flexDirection: 'row', flexGrow: 1, gap: 3},
  tab: (fontScale: number) => ({
    flexGrow: 1,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    marginHorizontal: Math.max(0, fontScale - 1) * SPACING.sm,
    paddingBottom: 2,
  }),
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
