import {createContext, useContext} from 'react';
import type {ScreenNavigator, Services} from '../../services';
import type {Stores} from '../../stores/createStores';

interface ScreenContextValue {
  services: Services;
  stores: Stores;
  navigator: ScreenNavigator;
}

export const ScreenContext = createContext<ScreenContextValue | null>(null);

function useScreenContext(): ScreenContextValue {
  const value = useContext(ScreenContext);
  if (value === null) {
    throw new Error('ScreenContext is null: the component must render inside ScreenHost');
  }
  return value;
}

export function useServices(): Services {
  return useScreenContext().services;
}

export function useStores(): Stores {
  return useScreenContext().stores;
}

export function useNavigator(): ScreenNavigator {
  return useScreenContext().navigator;
}
