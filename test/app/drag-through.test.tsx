import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform, TextInput } from 'react-native';

import { Input } from '@/components/ui/input';

const cover = () => screen.queryByTestId('field-cover');

test('on Android a right-aligned field leaves drags to the form until a tap has focused it', () => {
  render(<Input label="Amount" value="" onChangeText={() => {}} style={{ textAlign: 'right' }} />);
  if (Platform.OS !== 'android') return expect(cover()).toBeNull();

  fireEvent.press(cover());
  expect(TextInput.prototype.focus).toHaveBeenCalled();
  fireEvent(screen.getByLabelText('Amount'), 'focus');
  expect(cover()).toBeNull();
  fireEvent(screen.getByLabelText('Amount'), 'blur');
  expect(cover()).not.toBeNull();
});
