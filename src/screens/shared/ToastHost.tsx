import {observer} from 'mobx-react-lite';
import {useEffect, useState, type ReactElement} from 'react';
import {AccessibilityInfo, View} from 'react-native';
import NativeToast, {type ToastConfig} from 'react-native-toast-message';
import {StyleSheet} from 'react-native-unistyles';
import {Icon} from '../../components/Icon';
import {Stack} from '../../components/Stack';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import type {Toast} from '../../stores/ToastStore';
import {MIN_TOUCH_SIZE, RADII, SPACING} from '../../theme/tokens';
import {useIsActive} from './navigationHooks';
import {useStores} from './ScreenContext';

const VISIBLE_DURATIONS_MS = {success: 2500, error: 8000};

interface ToastHostProps {
  /** Pushes the content down instead of covering it, so that the toast cannot hide a focused field. */
  reservesSpace: boolean;
}

function VisibleToast({toast, reservesSpace}: ToastHostProps & {toast: Toast}): ReactElement {
  const {toasts} = useStores();
  const [height, setHeight] = useState(0);

  useEffect(() => {
    NativeToast.show({
      type: 'card',
      visibilityTime: VISIBLE_DURATIONS_MS[toast.type],
      onHide: () => toasts.setToast(null),
    });
    AccessibilityInfo.announceForAccessibility([toast.title, toast.message].join('. '));
  }, [toast, toasts]);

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
      <View style={{height: reservesSpace ? height + SPACING.sm : 0}} />
      <View pointerEvents="box-none" style={styles.layer}>
        <NativeToast config={config} topOffset={SPACING.xs} />
      </View>
    </>
  );
}

/** The library sends a toast to the host that mounted last, so only the active screen mounts one. */
export const ToastHost = observer(function ToastHost({reservesSpace}: ToastHostProps) {
  const {currentToast} = useStores().toasts;
  const isActive = useIsActive();
  return isActive && currentToast !== null ? <VisibleToast toast={currentToast} reservesSpace={reservesSpace} /> : null;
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
