import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform, TextInput } from 'react-native';

import { Input } from '@/components/ui/input';
import { THEMES } from '@/constants/theme';
import { ThemeContext } from '@/hooks/use-theme';

const field = (value, theme = THEMES.light) => (
  <ThemeContext value={theme}>
    <Input label="Name" value={value} onChangeText={() => {}} />
  </ThemeContext>
);

test('typing is never written back, yet outlasts a change of theme', () => {
  render(field('Rice'));
  fireEvent.changeText(screen.getByLabelText('Name'), 'Rice cakes');
  screen.rerender(field('Rice cakes'));
  expect(screen.getByLabelText('Name')).toHaveProp('defaultValue', 'Rice');

  screen.rerender(field('Rice cakes', THEMES.dark));
  expect(screen.getByLabelText('Name')).toHaveProp('defaultValue', 'Rice cakes');
});

test('a figure that opens for typing is selected, which only iOS must be told', () => {
  render(<Input autoFocus selectTextOnFocus label="Quantity" value="1.5" onChangeText={() => {}} />);
  expect(TextInput.prototype.setSelection.mock.calls).toEqual(Platform.OS === 'ios' ? [[0, 3]] : []);
});
