import {createElement} from 'react';
import {SCREEN_DEFINITIONS} from './screens/screenDefinitions';
import {ScreenHost} from './screens/ScreenHost';
import type {Services} from './services';
import {createStores, type Stores} from './stores/createStores';

export function createApp(services: Services): void {
  let stores: Stores | undefined;
  const getStores = (): Stores => (stores ??= createStores(services));

  const getInitialRoot = (): 'welcome' | 'tabs' => {
    try {
      const {profile, flights} = getStores();
      return profile.hasName || flights.flights.length > 0 ? 'tabs' : 'welcome';
    } catch {
      // Storage failed to open. The first screen calls getStores again, inside its error boundary.
      return 'tabs';
    }
  };

  services.navigation.start({
    screens: SCREEN_DEFINITIONS,
    ScreenHost: props => createElement(ScreenHost, {...props, services, getStores}),
    getInitialRoot,
  });
}
