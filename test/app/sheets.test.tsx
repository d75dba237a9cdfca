import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler, Keyboard, ScrollView, TextInput } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { fill, find, follow, press, startApp } from './support/phone';

beforeEach(() => {
  useKeyboardState.mockImplementation((select) => select({ isVisible: true, height: 300 }));
});

test('a form in a sheet keeps its field above the keyboard, speaks its error and asks before Back drops it', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  const back = () => act(async () => listen.mock.lastCall[1]());
  await startApp();
  await follow('money/savings');
  await press('Add');
  await fill({ Goal: '200' });

  const lowField = { measureLayout: (_, report) => report(0, 400, 100, 44) };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValueOnce(lowField);
  fireEvent(screen.getByLabelText('Goal'), 'layout', { nativeEvent: { layout: { height: 200 } } });
  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 248 });

  await press('Save');
  const error = await find('alert');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(error.props.children);

  await back();
  await find('button', 'Keep editing');
  await back();
  await find('button', 'Save');
  await back();
  await press('Discard');
  expect(await find('tab', 'Savings')).toBeSelected();
});

test('a sheet that is saved takes no second Save while it waits for the new rows', async () => {
  const services = await startApp();
  await press('Add');
  await press('7');
  const save = await find('button', 'Save');
  const connection = await services.database.open();
  const [{ query }, exec] = [connection, jest.spyOn(connection, 'exec')];
  // Home asks what was resisted only after the commit.
  connection.query = (sql, params) => {
    if (sql.includes('from "jar_moves"')) setImmediate(() => fireEvent.press(save));
    return new Promise((resolve) => setImmediate(resolve)).then(() => query(sql, params));
  };
  fireEvent.press(save);
  await find('tab', 'Home');
  await find('group', 'Spent this month €7.00');
  expect(exec.mock.calls.filter(([sql]) => sql === 'COMMIT')).toHaveLength(1);
});

test('touching the amount puts away the keyboard of the note', async () => {
  await startApp();
  await press('Add');
  await find('button', '7');
  fireEvent(screen.getByLabelText('Note'), 'focus', { nativeEvent: {} });
  expect(screen.queryByLabelText('7')).toBeNull();

  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  fireEvent(screen.getByLabelText('Amount'), 'pressIn');
  expect(dismiss).toHaveBeenCalled();
});
