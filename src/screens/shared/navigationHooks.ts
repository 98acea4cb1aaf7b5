import {useEffect, useEffectEvent, useSyncExternalStore} from 'react';
import type {TopBar} from '../../services';
import {useNavigator, useServices} from './ScreenContext';

export function useIsActive(): boolean {
  const {subscribe, isActive} = useNavigator();
  return useSyncExternalStore(subscribe, isActive);
}

/** Updates the native top bar only when its visible content changes; its actions always call the latest handlers. */
export function useTopBar(topBar: TopBar): void {
  const {setTopBar} = useNavigator();
  const pressAction = useEffectEvent((index: number) => topBar.actions?.[index]?.onPress());
  const applyTopBar = useEffectEvent(() =>
    setTopBar({
      ...topBar,
      actions: topBar.actions?.map((action, index) => ({...action, onPress: () => pressAction(index)})),
    }),
  );
  const visibleContent = JSON.stringify(topBar);

  useEffect(() => applyTopBar(), [visibleContent]);
}

/** Makes Cancel and Android's back button ask before they discard unsaved changes. */
export function useDiscardGuard(hasUnsavedChanges: boolean): void {
  const {setCloseGuard} = useNavigator();
  const {dialogs} = useServices();

  useEffect(() => {
    const confirmDiscard = (): Promise<boolean> =>
      dialogs.requestConfirmation({
        title: 'Discard changes?',
        message: 'What you entered here has not been saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      });
    setCloseGuard(hasUnsavedChanges ? confirmDiscard : null);
  }, [dialogs, hasUnsavedChanges, setCloseGuard]);
}
