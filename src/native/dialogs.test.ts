import {Alert} from 'react-native';
import {dialogs} from './dialogs';

const CONFIRMATION = {
  title: 'Delete flight?',
  message: 'Its entries are deleted too.',
  confirmLabel: 'Delete',
  cancelLabel: 'Keep',
  isDestructive: true,
};
const alert = jest.spyOn(Alert, 'alert');

test.each([
  ['Delete', true],
  ['Keep', false],
])('requestConfirmation after pressing %s resolves %s', async (label, expectedAnswer) => {
  alert.mockImplementation((_title, _message, buttons) => buttons?.find(({text}) => text === label)?.onPress?.());

  expect(await dialogs.requestConfirmation(CONFIRMATION)).toBe(expectedAnswer);
});

test('requestConfirmation resolves false when Android dismisses the alert', async () => {
  alert.mockImplementation((_title, _message, _buttons, options) => options?.onDismiss?.());

  expect(await dialogs.requestConfirmation(CONFIRMATION)).toBe(false);
});

test('requestConfirmation styles a destructive button', () => {
  alert.mockImplementation();

  void dialogs.requestConfirmation(CONFIRMATION);

  expect(alert.mock.lastCall?.[2]?.map(({style}) => style)).toEqual(['cancel', 'destructive']);
});
