import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {StyleSheet} from 'react-native-unistyles';
import {RADII, SPACING, TYPOGRAPHY} from '../theme/tokens';
import {useLayout} from '../theme/useLayout';
import {LinkButton} from './Button';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {TONES, type Tone} from './tones';

interface BannerProps {
  tone?: Tone;
  icon?: IconName;
  action?: {label: string; accessibilityLabel?: string; onPress(): void};
  /** Reserves height, for a message that changes in place. */
  minLineCount?: number;
  children: ReactNode;
}

/** The action moves below a message that would be narrower than this. */
const MIN_MESSAGE_WIDTH = 190;

export function Banner({tone = 'accent', icon, action, minLineCount = 1, children}: BannerProps): ReactElement {
  const {fontScale} = useLayout();
  return (
    <View aria-live="polite" style={styles.banner(tone)}>
      <View style={styles.message(MIN_MESSAGE_WIDTH * fontScale)}>
        {icon && <Icon name={icon} size={18} color={TONES[tone].foreground} />}
        <View style={styles.text(minLineCount * TYPOGRAPHY.secondary.lineHeight * fontScale)}>
          <Text variant="secondary">{children}</Text>
        </View>
      </View>
      {action && <LinkButton {...action} />}
    </View>
  );
}

const styles = StyleSheet.create(({colors}) => ({
  banner: (tone: Tone) => ({
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.md,
    paddingHorizontal: 14,
    borderRadius: RADII.button,
    backgroundColor: colors[TONES[tone].background],
  }),
  text: (minHeight: number) => ({flex: 1, justifyContent: 'center', minHeight}),
  message: (flexBasis: number) => ({
    flexDirection: 'row',
    gap: SPACING.sm,
    flexGrow: 1,
    flexBasis,
    maxWidth: '100%',
    paddingVertical: SPACING.md,
  }),
}));
