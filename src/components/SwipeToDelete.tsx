import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import {StyleSheet} from 'react-native-unistyles';
import {SPACING} from '../theme/tokens';
import {RowContent} from './ListRow';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface SwipeToDeleteProps {
  accessibilityLabel: string;
  onPress(): void;
  onDelete(): void;
  children: ReactNode;
}

const ACCESSIBILITY_ACTIONS = [{name: 'delete', label: 'Delete'}];

/** The content of a `RowFrame`. A swipe reveals Delete, which screen readers reach as an action of the row. */
export function SwipeToDelete({accessibilityLabel, onPress, onDelete, children}: SwipeToDeleteProps): ReactElement {
  return (
    <ReanimatedSwipeable
      overshootRight={false}
      renderRightActions={(_progress, _translation, {close}) => (
        <Touchable
          aria-hidden
          tabIndex={-1}
          onPress={() => {
            close();
            onDelete();
          }}
          style={styles.action}
        >
          <Icon name="trash" color="surface" />
          <Text variant="captionStrong" color="surface">
            Delete
          </Text>
        </Touchable>
      )}
    >
      <View style={styles.foreground}>
        <RowContent
          aria-label={accessibilityLabel}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={() => onDelete()}
          onPress={() => onPress()}
        >
          {children}
        </RowContent>
      </View>
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create(({colors}) => ({
  foreground: {backgroundColor: colors.surface},
  action: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: SPACING.xl,
    backgroundColor: colors.offStyle,
  },
}));
