import {observer} from 'mobx-react-lite';
import {StyleSheet} from 'react-native-unistyles';
import {Icon} from '../../components/Icon';
import {Stack} from '../../components/Stack';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {SECTION_LABELS} from '../../domain/sections';
import {joinDetails} from '../../domain/text';
import {RADII, SPACING} from '../../theme/tokens';
import {EntryGlass} from '../shared/entryDisplay';
import {getContinueRoutes} from '../shared/entryRoutes';
import {useNavigator, useStores} from '../shared/ScreenContext';

export const ContinueCard = observer(function ContinueCard() {
  const entry = useStores().flights.entryInProgress;
  const navigator = useNavigator();
  if (entry === undefined) {
    return null;
  }
  const stepLabel = entry.total === null ? SECTION_LABELS[entry.getField('currentSection')] : 'Review';
  return (
    <Touchable onPress={() => navigator.navigate(...getContinueRoutes(entry))} style={styles.card}>
      <EntryGlass entry={entry} height={42} />
      <Stack gap="none" isFlexible>
        <Text variant="secondary" color="summaryTextMuted">{`Continue with ${stepLabel}`}</Text>
        <Text variant="headline" color="summaryText">
          {joinDetails([entry.getField('entryNumber'), entry.style.name])}
        </Text>
      </Stack>
      <Icon name="arrowRight" size={22} color="accent" />
    </Touchable>
  );
});

const styles = StyleSheet.create(({colors}) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginBottom: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 14,
    borderRadius: RADII.card,
    backgroundColor: colors.summaryBackground,
  },
}));
