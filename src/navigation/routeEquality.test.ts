import type {Route} from '../screens/routes';
import {areRoutesEqual} from './routeEquality';

test.each<[Route, Route, boolean]>([
  [{name: 'FlightForm', flightId: 'a'}, {flightId: 'a', name: 'FlightForm'}, true],
  [{name: 'FlightForm', flightId: undefined}, {name: 'FlightForm'}, true],
  [{name: 'FlightForm'}, {name: 'FlightForm', flightId: 'a'}, false],
  [{name: 'FlightForm', flightId: 'a'}, {name: 'FlightForm', flightId: 'b'}, false],
  [{name: 'FlightForm', flightId: 'a'}, {name: 'FlightDetail', flightId: 'a'}, false],
])('areRoutesEqual(%j, %j) returns %s', (first, second, expectedResult) => {
  expect(areRoutesEqual(first, second)).toBe(expectedResult);
});
