import { renderWithCatalogue } from './renderWithCatalogue';
import { fireEvent, screen } from '@testing-library/react-native';

/** Launches a fresh install and waits until the Guide has downloaded `crystals`. */
export async function renderGuide(crystals, appOptions) {
  const app = await renderWithCatalogue(crystals, appOptions);
  await screen.findByRole('searchbox');
  return app;
}

export function typeQuery(query) {
  fireEvent.changeText(screen.getByRole('searchbox'), query);
}
