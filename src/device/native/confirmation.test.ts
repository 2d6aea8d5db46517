import {Alert} from 'react-native';

import {requestConfirmation} from './confirmation';

function openAlert() {
  const alert = jest.spyOn(Alert, 'alert').mockImplementation(() => {});
  const answer = requestConfirmation({
    title: 'Delete the report?',
    message: '',
    confirmLabel: 'Delete',
    isDestructive: true,
  });
  const [, , buttons = [], options] = alert.mock.lastCall!;
  return {answer, buttons, options};
}

it.each([
  ['Delete', true],
  ['Cancel', false],
])('resolves the button %s to %s', async (label, expectedAnswer) => {
  const {answer, buttons} = openAlert();

  buttons.find(button => button.text === label)?.onPress?.();

  expect(await answer).toBe(expectedAnswer);
});

it('resolves to false when the alert is dismissed', async () => {
  const {answer, options} = openAlert();

  options?.onDismiss?.();

  expect(await answer).toBe(false);
});

it('styles a destructive action', () => {
  expect(openAlert().buttons).toMatchObject([{style: 'cancel'}, {style: 'destructive'}]);
});
