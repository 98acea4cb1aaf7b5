import {observer} from 'mobx-react-lite';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Button} from '../../components/Button';
import {Row, Stack} from '../../components/Stack';
import {Text} from '../../components/Text';
import {draftSentence} from '../../domain/comments/draftComment';
import {SECTION_LABELS, SECTIONS, type Section} from '../../domain/sections';
import type {EntryModel} from '../../stores/EntryModel';
import {TYPOGRAPHY} from '../../theme/tokens';
import {useLayout} from '../../theme/useLayout';
import {FooterActions} from '../shared/FooterActions';
import {useNavigator, useStores} from '../shared/ScreenContext';

/** Above this text scale, three lines would leave too little height for the scales. */
const MAX_THREE_LINE_FONT_SCALE = 1.3;

const LastSentence = observer(function LastSentence({entry, section}: {entry: EntryModel; section: Section}) {
  const {lastAnswerId} = useStores().tasting;
  const {fontScale} = useLayout();
  const sentence = draftSentence(entry.evaluation, section, lastAnswerId);
  return (
    <View
      aria-live="polite"
      style={{
        justifyContent: 'center',
        minHeight: 2 * TYPOGRAPHY.secondary.lineHeight * Math.min(fontScale, MAX_THREE_LINE_FONT_SCALE),
      }}
    >
      <Text variant="secondary" color="textMuted" numberOfLines={fontScale > MAX_THREE_LINE_FONT_SCALE ? 1 : 3}>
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
        <Button
          label={nextSection ? SECTION_LABELS[nextSection] : 'Finish'}
          trailingIcon="arrowRight"
          isFlexible
          onPress={() =>
            nextSection ? onSelect(nextSection) : navigator.navigate({name: 'Review', ...entry.routeParams})
          }
        />
      </FooterActions>
    </Container>
  );
}
