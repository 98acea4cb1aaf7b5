import {memo, type ReactElement} from 'react';
import {createRoot} from 'react-dom/client';
import {NavigationModel, type OpenScreen} from '../../src/navigation/navigationModel';
import type {NavigationConfig, NavigationService} from '../../src/services';
import './navigation.css';
import {TabBarView} from './TabBarView';
import {TopBarView} from './TopBarView';

function startNavigation(container: Element, config: NavigationConfig): void {
  const reactRoot = createRoot(container);
  // On the phone each screen is its own React root, which a navigation change does not re-render.
  const ScreenHost = memo(config.ScreenHost);
  const model = new NavigationModel(config.screens, {
    setRoots: renderScreens,
    selectTab: renderScreens,
    openScreen: renderScreens,
    closeScreens: renderScreens,
    updateTopBar: renderScreens,
  });

  function renderScreen(screen: OpenScreen): ReactElement {
    const {id, definition, navigator} = screen;
    return (
      <div key={id} className="screen" hidden={!navigator.isActive()}>
        {definition.presentation !== 'bare' && (
          <TopBarView
            definition={definition}
            topBar={screen.topBar}
            onBack={navigator.goBack}
            onClose={() => void model.requestClose(id)}
          />
        )}
        <main>
          <ScreenHost route={screen.route} navigator={navigator} />
        </main>
        {definition.presentation === 'tab' && <TabBarView definitions={config.screens} root={screen} />}
      </div>
    );
  }

  function renderScreens(): void {
    reactRoot.render([...model.roots, ...model.stack.slice(1)].map(renderScreen));
  }

  model.setRoot(config.getInitialRoot());
}

export function createPreviewNavigation(container: Element): NavigationService {
  return {start: config => startNavigation(container, config)};
}
