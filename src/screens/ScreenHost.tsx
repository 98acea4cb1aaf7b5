import {useMemo, type ReactElement} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import type {ScreenHostProps, Services} from '../services';
import type {Stores} from '../stores/createStores';
import {ErrorBoundary} from './ErrorBoundary';
import {RouteScreen} from './RouteScreen';
import {SCREEN_DEFINITIONS} from './screenDefinitions';
import {ScreenContext} from './shared/ScreenContext';

interface AppScreenProps extends ScreenHostProps {
  services: Services;
  /** May throw; called inside the error boundary, so Try again calls it again. */
  getStores(): Stores;
}

function ConnectedScreen({route, navigator, services, getStores}: AppScreenProps): ReactElement {
  const context = useMemo(() => ({services, stores: getStores(), navigator}), [services, getStores, navigator]);
  return (
    <ScreenContext value={context}>
      <RouteScreen route={route} />
    </ScreenContext>
  );
}

/** Each screen is its own React root, so each gets the providers. */
export function ScreenHost(props: AppScreenProps): ReactElement {
  const {presentation} = SCREEN_DEFINITIONS[props.route.name];
  const canGoBack = presentation === 'push' || presentation === 'modal';
  return (
    <GestureHandlerRootView>
      <ErrorBoundary onGoBack={canGoBack ? props.navigator.goBack : null}>
        <ConnectedScreen {...props} />
      </ErrorBoundary>
    </GestureHandlerRootView>
  );
}
