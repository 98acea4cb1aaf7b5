import type {ReactElement} from 'react';
import {BACK_LABEL, getCloseLabel} from '../../src/navigation/labels';
import type {ScreenDefinition, TopBar, TopBarAction} from '../../src/services';
import type {BarIcon} from '../../src/navigation/barIcons';
import {BarIconImage} from './BarIconImage';

interface TopBarViewProps {
  definition: ScreenDefinition;
  topBar: TopBar;
  onBack(): void;
  onClose(): void;
}

function IconButton({icon, label, onPress}: Omit<TopBarAction, 'icon'> & {icon: BarIcon}): ReactElement {
  return (
    <button className="plain-button" aria-label={label} onClick={() => onPress()}>
      <BarIconImage icon={icon} />
    </button>
  );
}

export function TopBarView({definition, topBar, onBack, onClose}: TopBarViewProps): ReactElement {
  const {presentation} = definition;
  return (
    <header className={presentation === 'tab' ? 'top-bar large' : 'top-bar'}>
      <div className="top-bar-buttons">
        {presentation === 'push' && <IconButton icon="back" label={BACK_LABEL} onPress={onBack} />}
        {presentation === 'modal' && (
          <button className="plain-button" onClick={onClose}>
            {getCloseLabel(definition)}
          </button>
        )}
      </div>
      <div>
        <h1>{topBar.title}</h1>
        {topBar.subtitle && <p>{topBar.subtitle}</p>}
      </div>
      <div className="top-bar-buttons">
        {topBar.actions?.map(action => (
          <IconButton key={action.label} {...action} />
        ))}
      </div>
    </header>
  );
}
