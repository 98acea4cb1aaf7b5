// Reanimated's timing functions follow the system's reduced-motion setting by default.
import {useEffect, useRef, type ReactElement, type ReactNode} from 'react';
import Animated, {useAnimatedStyle, useSharedValue, withSequence, withTiming} from 'react-native-reanimated';

const DURATION_MS = 160;

/** Scales up briefly when `value` changes to anything but false. */
export function Pulse({value, children}: {value: unknown; children: ReactNode}): ReactElement {
  const scale = useSharedValue(1);
  const previousValueRef = useRef(value);
  const animatedStyle = useAnimatedStyle(() => ({transform: [{scale: scale.get()}]}));

  useEffect(() => {
    if (value !== previousValueRef.current && value !== false) {
      scale.set(withSequence(withTiming(1.15, {duration: DURATION_MS / 2}), withTiming(1, {duration: DURATION_MS})));
    }
    previousValueRef.current = value;
  }, [scale, value]);

  return <Animated.View style={animatedStyle}>{children}</Animated.View>;
}

/** Fades and slides in when mounted. It takes a whole line of a wrapping row. */
export function FadeIn({children}: {children: ReactNode}): ReactElement {
  const progress = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{translateY: (progress.get() - 1) * 6}],
  }));

  useEffect(() => progress.set(withTiming(1, {duration: DURATION_MS})), [progress]);

  return <Animated.View style={[{width: '100%'}, animatedStyle]}>{children}</Animated.View>;
}
