import {useState, type ReactElement} from 'react';
import {PixelRatio, ScrollView, View, type LayoutRectangle} from 'react-native';
import {GestureDetector, usePinchGesture} from 'react-native-gesture-handler';
import Animated, {useAnimatedStyle, useSharedValue} from 'react-native-reanimated';
import {StyleSheet} from 'react-native-unistyles';
import {scheduleOnRN} from 'react-native-worklets';
import {clampToRange} from '../domain/scales';
import type {Page} from '../pdf/page';
import {MIN_TOUCH_SIZE, RADII, SPACING} from '../theme/tokens';
import {IconButton} from './Button';
import {PagePreview} from './PagePreview';

/** Android draws an SVG into one bitmap and throws on one above 100 MB. An A4 page of this width takes 62 MB. */
const MAX_PAGE_PIXEL_WIDTH = 3300;
const MAX_PAGE_WIDTH = Math.min(1100, MAX_PAGE_PIXEL_WIDTH / PixelRatio.get());
const ZOOM_STEP = 1.6;
/** Kept free below the page, so that the zoom buttons do not cover the total. */
const CONTROLS_HEIGHT = MIN_TOUCH_SIZE + SPACING.sm;
const CENTERED_CONTENT = {flexGrow: 1, justifyContent: 'center'} as const;

/** A pinch scales the picture while it lasts, then redraws the page at the new width, so that text stays sharp. */
export function ZoomablePage({page, label}: {page: Page; label: string}): ReactElement {
  const [frame, setFrame] = useState<LayoutRectangle | null>(null);
  const [zoom, setZoom] = useState(1);
  const pinchScale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({transform: [{scale: pinchScale.get()}]}));

  const padding = 2 * SPACING.md;
  const fittedWidth =
    frame && Math.min(frame.width - padding, ((frame.height - padding - CONTROLS_HEIGHT) * page.width) / page.height);
  const maxZoom = Math.max(1, MAX_PAGE_WIDTH / (fittedWidth ?? MAX_PAGE_WIDTH));
  const multiplyZoom = (factor: number): void => {
    pinchScale.set(1);
    setZoom(clampToRange(zoom * factor, {min: 1, max: maxZoom}));
  };
  const pinchGesture = usePinchGesture({
    onUpdate: ({scale}) => pinchScale.set(scale),
    onDeactivate: ({scale}) => scheduleOnRN(multiplyZoom, scale),
  });

  return (
    <GestureDetector gesture={pinchGesture}>
      <View collapsable={false} style={styles.frame} onLayout={({nativeEvent}) => setFrame(nativeEvent.layout)}>
        <ScrollView tabIndex={0} contentContainerStyle={CENTERED_CONTENT}>
          <View>
            <ScrollView horizontal tabIndex={0} contentContainerStyle={CENTERED_CONTENT}>
              <Animated.View style={animatedStyle}>
                <View style={styles.page}>
                  <PagePreview
                    page={page}
                    label={label}
                    width={Math.max(0, fittedWidth ?? 0) * Math.min(zoom, maxZoom)}
                  />
                </View>
              </Animated.View>
            </ScrollView>
          </View>
        </ScrollView>
        <View style={styles.controls}>
          <IconButton
            label="Zoom out"
            icon="zoomOut"
            isPlain
            isDisabled={zoom === 1}
            onPress={() => multiplyZoom(1 / ZOOM_STEP)}
          />
          <IconButton
            label="Zoom in"
            icon="zoomIn"
            isPlain
            isDisabled={zoom >= maxZoom}
            onPress={() => multiplyZoom(ZOOM_STEP)}
          />
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create(({colors}) => ({
  frame: {flex: 1, overflow: 'hidden', backgroundColor: colors.controlBackground},
  page: {margin: SPACING.md, marginBottom: SPACING.md + CONTROLS_HEIGHT, boxShadow: '0 2px 10px rgba(0, 0, 0, 0.18)'},
  controls: {
    position: 'absolute',
    right: SPACING.md,
    bottom: SPACING.sm,
    flexDirection: 'row',
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
