import { fireEvent, screen } from '@testing-library/react-native';
import { Platform, View } from 'react-native';

export function FakeDatePicker({ onChange }) {
  return <View testID="date-picker" onChange={onChange} />;
}

/** Opens the date field named `label` and chooses `date`. */
export async function pickDate(label, date) {
  fireEvent.press(await screen.findByRole('button', { name: new RegExp(`^${label}:`) }));
  fireEvent(await screen.findByTestId('date-picker'), 'change', date);
  if (Platform.OS === 'ios') fireEvent.press(screen.getByRole('button', { name: 'Done' }));
}
