import {observer} from 'mobx-react-lite';
import {useEffect} from 'react';
import type {Section} from '../../domain/sections';
import type {EntryModel} from '../../stores/EntryModel';
import {EntryNotices} from '../shared/EntryNotices';
import {buildEditEntryAction} from '../shared/entryRoutes';
import {useIsActive, useTopBar} from '../shared/navigationHooks';
import {Screen} from '../shared/Screen';
import {useNavigator, useServices, useStores} from '../shared/ScreenContext';
import {DescriptorStep} from './DescriptorStep';
import {OverallStep} from './OverallStep';
import {StepHeader} from './StepHeader';
import {TastingFooter} from './TastingFooter';

/** A separate component, so that a change of `isActive` does not re-render the step. */
function TastingSession({entry}: {entry: EntryModel}): null {
  const {flights} = useStores();
  const {keepAwake} = useServices();
  const isActive = useIsActive();

  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    flights.setActiveEntry(entry);
    keepAwake.activate();
    return () => keepAwake.deactivate();
  }, [entry, flights, isActive, keepAwake]);

  return null;
}

export const TastingScreen = observer(function TastingScreen({entry}: {entry: EntryModel}) {
  const {tasting} = useStores();
  const navigator = useNavigator();
  const section = entry.getField('currentSection');

  useTopBar({
    title: `Entry ${entry.getField('entryNumber')}`,
    subtitle: entry.styleLabel,
    actions: [
      buildEditEntryAction(navigator, entry),
      {
        icon: 'search',
        label: 'Find a descriptor',
        onPress: () => navigator.navigate({name: 'DescriptorSearch', ...entry.routeParams}),
      },
    ],
  });

  const selectSection = (selectedSection: Section): void => {
    tasting.setLastAnswerId(null);
    entry.showSection(selectedSection);
  };

  return (
    <Screen
      width="wide"
      scrollKey={section}
      header={<StepHeader entry={entry} currentSection={section} onSelect={selectSection} />}
      footer={<TastingFooter entry={entry} section={section} onSelect={selectSection} />}
    >
      <TastingSession entry={entry} />
      <EntryNotices entry={entry} />
      {section === 'overall' ? (
        <OverallStep entry={entry} />
      ) : (
        <DescriptorStep key={section} entry={entry} section={section} />
      )}
    </Screen>
  );
});
