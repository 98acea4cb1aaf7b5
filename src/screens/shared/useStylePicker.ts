import type {StyleRequest} from '../../stores/StyleSelection';
import {useNavigator, useStores} from './ScreenContext';

/** Returns the function that opens the style picker for a request. */
export function useStylePicker(flightId: string): (request: StyleRequest) => void {
  const {styleSelection} = useStores();
  const navigator = useNavigator();
  return request => {
    styleSelection.setRequest(request);
    navigator.navigate({name: 'StylePicker', flightId});
  };
}
