import type {Route} from '../screens/routes';

/** Compares the name and parameters. A parameter that is `undefined` equals an absent one. */
export function areRoutesEqual(first: Route, second: Route): boolean {
  const keys = Object.keys({...first, ...second}) as (keyof Route)[];
  return keys.every(key => first[key] === second[key]);
}
