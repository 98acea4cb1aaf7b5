import {observer} from 'mobx-react-lite';
import type {ReactElement} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {Row, Stack} from '../../components/Stack';
import {Text} from '../../components/Text';
import {draftSentence} from '../../domain/comments/draftComment';
import {SECTION_LABELS, SECTIONS, type Section} from '../../domain/sections';
import type {EntryModel} from '../../stores/EntryModel';
import {TYPOGRAPHY} from '../../theme/tokens';
import {useLayout} from '../../theme/useLayout';
import {FooterActions, FooterButton} from '../shared/FooterActions';
import {useNavigator, useStores} from '../shared/ScreenContext';

/** In points at normal text size. In a shorter window, three lines would leave too little height for the scales. */
const MIN_THREE_LINE_HEIGHT = 380;

const LastSentence = observer(function LastSentence({entry, section}: {entry: EntryModel; section: Section}) {
  const {lastAnswerId} = useStores().tasting;
  const {fontScale, height} = useWindowDimensions();
  const maxLineCount = height / fontScale >= MIN_THREE_LINE_HEIGHT ? 3 : 1;
  const sentence = draftSentence(entry.evaluation, section, lastAnswerId);
  return (
    <View
      aria-live="polite"
      style={{
        justifyContent: 'center',
        minHeight: Math.min(2, maxLineCount) * TYPOGRAPHY.secondary.lineHeight * fontScale,
      }}
    >
      <Text variant="secondary" color="textMuted" numberOfLines={maxLineCount}>
        {sentence === '' ? 'Tap what you perceive. Your comment builds here.' : sentence}
      </Text>
    </View>
  );
});

interface TastingFooterProps {
  entry: EntryModel;
  section: Section;
  onSelect(section: Section): void;
}

export function TastingFooter({entry, section, onSelect}: TastingFooterProps): ReactElement {
  const navigator = useNavigator();
  const {isWide} = useLayout();
  const nextSection = SECTIONS[SECTIONS.indexOf(section) + 1];
  const Container = isWide ? Row : Stack;
  return (
    <Container gap={isWide ? 'xl' : 'sm'}>
      <Stack isFlexible={isWide}>
        <LastSentence entry={entry} section={section} />
      </Stack>
      <FooterActions isCompact>
        <FooterButton
          label={nextSection ? SECTION_LABELS[nextSection] : 'Finish'}
          trailingIcon="arrowRight"
          onPress={() =>
            nextSection ? onSelect(nextSection) : navigator.navigate({name: 'Review', ...entry.routeParams})
          }
        />
      </FooterActions>
    </Container>
  );
}
