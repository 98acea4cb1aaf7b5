import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, {useAnimatedStyle, type SharedValue} from 'react-native-reanimated';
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

/** Transparent while the row is closed: its color would show through the antialiased corners of the row. */
function DeleteAction({swipeProgress, onPress}: {swipeProgress: SharedValue<number>; onPress(): void}): ReactElement {
  const animatedStyle = useAnimatedStyle(() => ({opacity: swipeProgress.get() > 0 ? 1 : 0}));
  return (
    <Animated.View aria-hidden style={animatedStyle}>
      <Touchable tabIndex={-1} onPress={onPress} style={styles.action}>
        <Icon name="trash" color="surface" />
        <Text variant="captionStrong" color="surface">
          Delete
        </Text>
      </Touchable>
    </Animated.View>
  );
}

/** The content of a `RowFrame`. A swipe reveals Delete, which screen readers reach as an action of the row. */
export function SwipeToDelete({accessibilityLabel, onPress, onDelete, children}: SwipeToDeleteProps): ReactElement {
  return (
    <ReanimatedSwipeable
      overshootRight={false}
      renderRightActions={(progress, _translation, {close}) => (
        <DeleteAction
          swipeProgress={progress}
          onPress={() => {
            close();
            onDelete();
          }}
        />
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
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: SPACING.xl,
    backgroundColor: colors.offStyle,
  },
}));
