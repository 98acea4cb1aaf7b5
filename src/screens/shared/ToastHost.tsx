import {observer} from 'mobx-react-lite';
import {useEffect, useState, type ReactElement} from 'react';
import {AccessibilityInfo, View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import NativeToast, {type ToastConfig, type ToastPosition} from 'react-native-toast-message';
import {StyleSheet} from 'react-native-unistyles';
import {Icon} from '../../components/Icon';
import {Stack} from '../../components/Stack';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import type {Toast} from '../../stores/ToastStore';
import {MIN_TOUCH_SIZE, RADII, SPACING} from '../../theme/tokens';
import {useIsActive} from './navigationHooks';
import {useServices, useStores} from './ScreenContext';

const VISIBLE_DURATIONS_MS = {success: 2500, error: 8000};
const NO_ANIMATION = {type: 'timing', duration: 0} as const;

/** Set when a toast first appears, so that a later screen shows it only for the remaining time. */
const expiryTimesByToast = new WeakMap<Toast, number>();

interface ToastHostProps {
  position: ToastPosition;
  /** Pushes the content down instead of covering it, so that a toast at the top cannot hide a focused field. */
  reservesSpace: boolean;
}

function VisibleToast({toast, position, reservesSpace}: ToastHostProps & {toast: Toast}): ReactElement {
  const {toasts} = useStores();
  const {getCurrentTime} = useServices();
  const isMotionReduced = useReducedMotion();
  const [height, setHeight] = useState(0);

  useEffect(() => {
    const currentTime = getCurrentTime().getTime();
    let expiryTime = expiryTimesByToast.get(toast);
    if (expiryTime === undefined) {
      expiryTime = currentTime + VISIBLE_DURATIONS_MS[toast.type];
      expiryTimesByToast.set(toast, expiryTime);
      AccessibilityInfo.announceForAccessibility([toast.title, toast.message].join('. '));
    }
    NativeToast.show({
      type: 'card',
      visibilityTime: Math.max(0, expiryTime - currentTime),
      onHide: () => toasts.setToast(null),
    });
  }, [getCurrentTime, toast, toasts]);

  const config: ToastConfig = {
    card: () => (
      <Touchable
        accessibilityHint="Dismisses this message"
        onPress={() => toasts.setToast(null)}
        onLayout={({nativeEvent}) => setHeight(nativeEvent.layout.height)}
        style={styles.toast}
      >
        <Icon name={toast.type === 'error' ? 'triangleAlert' : 'circleCheck'} color="accent" />
        <Stack gap="none" isFlexible>
          <Text variant="label" color="summaryText">
            {toast.title}
          </Text>
          {toast.message !== undefined && (
            <Text variant="caption" color="summaryTextMuted">
              {toast.message}
            </Text>
          )}
        </Stack>
      </Touchable>
    ),
  };

  return (
    <>
      <View style={{height: reservesSpace && position === 'top' ? height + SPACING.sm : 0}} />
      <View pointerEvents="box-none" style={styles.layer}>
        <NativeToast
          config={config}
          position={position}
          topOffset={SPACING.xs}
          bottomOffset={SPACING.md}
          avoidKeyboard={false}
          animationConfig={isMotionReduced ? NO_ANIMATION : undefined}
        />
      </View>
    </>
  );
}

/** The library sends a toast to the host that mounted last, so only the active screen mounts one. */
export const ToastHost = observer(function ToastHost(props: ToastHostProps) {
  const {currentToast} = useStores().toasts;
  const isActive = useIsActive();
  return isActive && currentToast !== null ? <VisibleToast {...props} toast={currentToast} /> : null;
});

const styles = StyleSheet.create(({colors}) => ({
  // Android delivers no touches outside a parent's bounds, so the layer fills the screen.
  layer: {position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, zIndex: 1, overflow: 'hidden'},
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    width: '92%',
    maxWidth: 480,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: RADII.button,
    borderWidth: 1,
    borderColor: colors.summaryTrack,
    backgroundColor: colors.summaryBackground,
    boxShadow: '0 4px 14px rgba(0, 0, 0, 0.25)',
  },
}));
