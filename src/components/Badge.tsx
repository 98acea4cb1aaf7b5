import type {ReactElement} from 'react';
import {View} from 'react-native';
import {StyleSheet} from 'react-native-unistyles';
import {RADII, SPACING} from '../theme/tokens';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {TONES, type Tone} from './tones';

export interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: IconName;
}

export function Badge({label, tone, icon}: BadgeProps): ReactElement {
  const {foreground} = TONES[tone];
  return (
    <View style={styles.badge(tone)}>
      {icon && <Icon name={icon} size={13} color={foreground} />}
      <Text variant="captionStrong" color={foreground}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create(({colors}) => ({
  badge: (tone: Tone) => ({
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 1,
    borderRadius: RADII.pill,
    backgroundColor: colors[TONES[tone].background],
  }),
}));
