import {compareStructural} from 'mobx';
import {useState} from 'react';
import {AccessibilityInfo, type TextInput} from 'react-native';
import type {z} from 'zod';
import type {TextFieldProps} from '../../components/TextField';
import {useDiscardGuard} from './navigationHooks';
import {useNavigator} from './ScreenContext';

type TextKey<Values> = {[Key in keyof Values]: Values[Key] extends string ? Key : never}[keyof Values];

export interface Form<Values, Output> {
  values: Values;
  setValues(changes: Partial<Values>): void;
  /** Null until the first submit. */
  getError(key: keyof Values): string | null;
  /** With `nextKey`, the return key moves to that field. */
  bindTextField(key: TextKey<Values>, nextKey?: TextKey<Values>): Partial<TextFieldProps>;
  /** Calls `onValid` with the parsed values, or reports the first error. Ignores a double tap. */
  submit(onValid: (output: Output) => void): void;
}

export function useForm<Values extends object, Output>(
  schema: z.ZodType<Output, Values>,
  getInitialValues: () => NoInfer<Values>,
): Form<Values, Output> {
  const navigator = useNavigator();
  const [initialValues] = useState(getInitialValues);
  const [values, setAllValues] = useState(initialValues);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const [inputsByKey] = useState(() => new Map<PropertyKey, TextInput | null>());
  useDiscardGuard(!compareStructural(values, initialValues));

  const result = schema.safeParse(values);
  const findIssue = (key: PropertyKey): string | undefined =>
    result.error?.issues.find(({path}) => path[0] === key)?.message;
  const getError = (key: keyof Values): string | null => (wasSubmitted ? (findIssue(key) ?? null) : null);
  const setValues = (changes: Partial<Values>): void => setAllValues(current => ({...current, ...changes}));

  return {
    values,
    setValues,
    getError,
    bindTextField: (key, nextKey) => ({
      ref: input => void inputsByKey.set(key, input),
      value: String(values[key]),
      error: getError(key),
      onChangeText: text => setAllValues(current => ({...current, [key]: text})),
      returnKeyType: nextKey === undefined ? 'done' : 'next',
      submitBehavior: nextKey === undefined ? 'blurAndSubmit' : 'submit',
      onSubmitEditing: () => nextKey !== undefined && inputsByKey.get(nextKey)?.focus(),
    }),
    submit: onValid => {
      if (!navigator.isActive()) {
        return;
      }
      if (result.success) {
        onValid(result.data);
        return;
      }
      setWasSubmitted(true);
      const firstInvalidKey = [...inputsByKey.keys()].find(key => findIssue(key) !== undefined);
      if (firstInvalidKey !== undefined) {
        inputsByKey.get(firstInvalidKey)?.focus();
      }
      // iOS has no live regions, and a field that is not a text input cannot take the focus.
      AccessibilityInfo.announceForAccessibility(result.error.issues[0]?.message ?? '');
    },
  };
}
