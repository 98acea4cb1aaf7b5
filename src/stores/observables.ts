import {computed, observable, type IComputedValue, type IObservableValue} from 'mobx';

/** Records are immutable, so only their identity is observed. Deep observables cost 0.3 s per 1,000 entries on Hermes. */
export function createReference<Value>(value: Value): IObservableValue<Value> {
  return observable.box(value, {deep: false});
}

/** Wraps `selectValue` in one computed value a key, so an observer re-renders only when its key's value changes. */
export function createSelector<Key, Value>(selectValue: (key: Key) => Value): (key: Key) => Value {
  const valuesByKey = new Map<Key, IComputedValue<Value>>();
  return key => {
    const value = valuesByKey.get(key) ?? computed(() => selectValue(key));
    valuesByKey.set(key, value);
    return value.get();
  };
}
