import {compareStructural, computed} from 'mobx';
import {useMemo} from 'react';

/**
 * Returns `select(source)` inside an observer, which then re-renders only when the result changes structurally.
 * `select` must have a stable identity: define it outside the component.
 */
export function useSelector<Source, Value>(source: Source, select: (source: Source) => Value): Value {
  return useMemo(() => computed(() => select(source), {equals: compareStructural}), [source, select]).get();
}
