import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {StyleSheet} from 'react-native-unistyles';
import {RADII, SPACING} from '../theme/tokens';
import {Glass} from './Glass';
import {Row} from './Stack';
import {Heading, Text} from './Text';

interface EmptyStateProps {
  title: string;
  message: string;
  glassCount?: number;
  /** The actions. */
  children?: ReactNode;
}

export function EmptyState({title, message, glassCount = 1, children}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <View style={styles.illustration}>
        <Row gap="md" justify="center">
          {Array.from({length: glassCount}, (_, index) => (
            <Glass key={index} height={78} />
          ))}
        </Row>
        <View style={styles.tray(glassCount)} />
      </View>
      <Heading variant="title" align="center">
        {title}
      </Heading>
      <Text color="textMuted" align="center">
        {message}
      </Text>
      {!!children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create(({colors}) => ({
  container: {
    flexGrow: 1,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    width: '100%',
    maxWidth: 300,
    paddingVertical: SPACING.xl,
  },
  actions: {alignItems: 'center', gap: SPACING.sm, maxWidth: '100%', marginTop: SPACING.sm},
  illustration: {alignItems: 'center', marginBottom: SPACING.sm},
  tray: (glassCount: number) => ({
    width: glassCount * 64 + 16,
    height: 10,
    borderRadius: RADII.pill,
    backgroundColor: colors.wood,
  }),
}));
