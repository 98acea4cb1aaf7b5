import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {StyleSheet} from 'react-native-unistyles';
import {RADII, SPACING} from '../theme/tokens';
import {LinkButton} from './Button';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {TONES, type Tone} from './tones';

interface BannerProps {
  tone?: Tone;
  icon?: IconName;
  action?: {label: string; accessibilityLabel?: string; onPress(): void};
  children: ReactNode;
}

export function Banner({tone = 'accent', icon, action, children}: BannerProps): ReactElement {
  return (
    <View aria-live="polite" style={styles.banner(tone)}>
      <View style={styles.message}>
        {icon && <Icon name={icon} size={18} color={TONES[tone].foreground} />}
        <Text variant="secondary">{children}</Text>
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
  message: {flexDirection: 'row', gap: SPACING.sm, flexGrow: 1, flexBasis: '58%', paddingVertical: SPACING.md},
}));
