import {observer} from 'mobx-react-lite';
import {View} from 'react-native';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {SPACING} from '../../theme/tokens';
import {useLayout} from '../../theme/useLayout';
import {useTopBar} from '../shared/navigationHooks';
import {ListScreen} from '../shared/Screen';
import {useNavigator, useStores} from '../shared/ScreenContext';
import {ContinueCard} from './ContinueCard';
import {FlightCard} from './FlightCard';

/** Each rendered card loads its flight's entries, so the first render covers only about one viewport. */
const INITIAL_ROW_COUNT = 4;

export const FlightsScreen = observer(function FlightsScreen() {
  const {flights} = useStores().flights;
  const navigator = useNavigator();
  const {isWide} = useLayout();
  const columnCount = isWide ? 2 : 1;

  const addFlight = (): void => navigator.navigate({name: 'FlightForm'});

  useTopBar({
    title: 'Flights',
    actions: flights.length === 0 ? [] : [{icon: 'add', label: 'New flight', onPress: addFlight}],
  });

  return (
    <ListScreen
      // FlatList cannot change numColumns while mounted.
      key={columnCount}
      width="wide"
      data={flights}
      numColumns={columnCount}
      columnWrapperStyle={isWide ? {marginHorizontal: -SPACING.sm} : undefined}
      initialNumToRender={INITIAL_ROW_COUNT}
      keyExtractor={({id}) => id}
      renderItem={({item}) => (
        <View
          style={{
            width: isWide ? '50%' : '100%',
            paddingHorizontal: isWide ? SPACING.sm : 0,
            paddingBottom: SPACING.md,
          }}
        >
          <FlightCard flight={item} />
        </View>
      )}
      ListHeaderComponent={<ContinueCard />}
      ListEmptyComponent={
        <EmptyState
          title="No flights yet"
          message="A flight is the set of beers you judge at one sitting."
          glassCount={4}
        >
          <Button label="New flight" icon="plus" onPress={addFlight} />
        </EmptyState>
      }
    />
  );
});
