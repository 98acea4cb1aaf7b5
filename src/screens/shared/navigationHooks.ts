import {useEffect, useSyncExternalStore} from 'react';
import type {TopBar} from '../../services';
import {confirmFormDiscard} from './confirmations';
import {useNavigator, useServices} from './ScreenContext';

export function useIsActive(): boolean {
  const {subscribe, isActive} = useNavigator();
  return useSyncExternalStore(subscribe, isActive);
}

/** Runs after every render, so the actions call the latest handlers. The navigation driver skips unchanged content. */
export function useTopBar(topBar: TopBar): void {
  const {setTopBar} = useNavigator();
  useEffect(() => setTopBar(topBar));
}

/** Makes Cancel and Android's back button ask before they discard unsaved changes. */
export function useDiscardGuard(hasUnsavedChanges: boolean): void {
  const {setCloseGuard} = useNavigator();
  const {dialogs} = useServices();

  useEffect(() => {
    setCloseGuard(hasUnsavedChanges ? () => confirmFormDiscard(dialogs) : null);
  }, [dialogs, hasUnsavedChanges, setCloseGuard]);
}
