import type {ReactElement} from 'react';
import type {OpenScreen} from '../../src/navigation/navigationModel';
import {TABS} from '../../src/navigation/tabs';
import type {NavigationConfig} from '../../src/services';
import {BarIconImage} from './BarIconImage';

interface TabBarViewProps {
  definitions: NavigationConfig['screens'];
  root: OpenScreen;
}

export function TabBarView({definitions, root}: TabBarViewProps): ReactElement {
  return (
    <nav className="tab-bar" aria-label="Tabs">
      {TABS.map(({route, icon}) => (
        <button
          key={route.name}
          className="plain-button"
          aria-current={route.name === root.route.name ? 'page' : undefined}
          onClick={() => root.navigator.navigate(route)}
        >
          <BarIconImage icon={icon} />
          {definitions[route.name].title}
        </button>
      ))}
    </nav>
  );
}
