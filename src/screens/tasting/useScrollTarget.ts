import {useContext, useEffect, useRef, type RefObject} from 'react';
import type {View} from 'react-native';
import {ViewportContext} from '../../components/ViewportContext';
import {useStores} from '../shared/ScreenContext';

/** Returns the ref of a view that scrolls into view when Review links to `descriptorId`. Call it in an observer. */
export function useScrollTarget(descriptorId: string): RefObject<View | null> {
  const {tasting} = useStores();
  const {height, scrollIntoView} = useContext(ViewportContext);
  const viewRef = useRef<View>(null);
  const isTarget = tasting.isScrollTarget(descriptorId);

  useEffect(() => {
    if (!isTarget || !height) {
      return undefined;
    }
    // The screen scrolls to its top on a step change, in an effect that runs after this one.
    const frameId = requestAnimationFrame(() => {
      scrollIntoView(viewRef.current);
      tasting.setScrollTarget(null);
    });
    return () => cancelAnimationFrame(frameId);
  }, [height, isTarget, scrollIntoView, tasting]);

  return viewRef;
}
