import { fireEvent, screen } from '@testing-library/react-native';

export async function submitSignInForm() {
  fireEvent.changeText(await screen.findByLabelText('Email'), 'rowan@example.com');
  fireEvent.changeText(screen.getByLabelText('Password'), 'password');
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
}
