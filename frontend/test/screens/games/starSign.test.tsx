import { restartApp } from '@/test/support/renderApp';
import { fireEvent, screen } from '@testing-library/react-native';
import { FOLKLORE_DISCLAIMER } from '@/constants/copy';
import { buildCrystal } from '@/test/support/crystalFactory';
import { pickDate } from '@/test/support/FakeDatePicker';
import { renderWithCatalogue } from '@/test/support/renderWithCatalogue';
import { openShareCard } from '@/test/support/shareCard';

const location = '/games/star-sign';
const CRYSTALS = [
  buildCrystal({ name: 'Amethyst', zodiac: ['pisces'], birthMonths: [2] }),
  buildCrystal({
    name: 'Cinnabar',
    zodiac: ['leo'],
    hazards: [{ kind: 'mercury', warning: 'Keep it boxed.' }],
  }),
  buildCrystal({ name: 'Peridot', birthMonths: [8] }),
  buildCrystal({ name: 'Sardonyx', birthMonths: [8] }),
  buildCrystal({ name: 'Sunstone', zodiac: ['leo'] }),
];

function renderStarSign(birthDate) {
  return renderWithCatalogue(CRYSTALS, {
    location,
    settings: { analyticsOptIn: false, birthDate },
  });
}

describe('without a birth date', () => {
  it('has no card to share', async () => {
    await renderStarSign(null);

    await screen.findByText('When were you born?');
    expect(screen.queryByRole('button', { name: 'Share card' })).not.toBeOnTheScreen();
  });

  it('shows the sign of a date that a guest picks', async () => {
    await renderStarSign(null);

    await pickDate('Date of birth', new Date(1990, 6, 23));

    expect(await screen.findByRole('heading', { name: 'Leo' })).toBeOnTheScreen();
  });

  it('keeps a picked date after a restart', async () => {
    const app = await renderStarSign(null);
    await pickDate('Date of birth', new Date(1990, 6, 23));

    await restartApp(app, { location });

    expect(await screen.findByText('23 July 1990')).toBeOnTheScreen();
  });
});

describe('with a birth date', () => {
  beforeEach(async () => {
    await renderStarSign('1990-08-14');
    await screen.findByRole('heading', { name: 'Leo' });
  });

  it('shows the birthstone and its alternatives', () => {
    expect(screen.getByRole('link', { name: /Peridot/ })).toBeOnTheScreen();
    expect(screen.getByRole('link', { name: 'Sardonyx' })).toBeOnTheScreen();
  });

  it('lists only the crystals of the sign', () => {
    expect(screen.getByRole('link', { name: 'Sunstone' })).toBeOnTheScreen();
    expect(screen.queryByRole('link', { name: 'Amethyst' })).not.toBeOnTheScreen();
  });

  it('warns of a hazardous crystal', () => {
    expect(screen.getByRole('link', { name: /Cinnabar/ })).toHaveTextContent(/Handle with care/);
  });

  it('browses another sign without changing the birth date', () => {
    fireEvent.press(screen.getByRole('radio', { name: 'Pisces' }));

    expect(screen.getByRole('link', { name: 'Amethyst' })).toBeOnTheScreen();
    expect(screen.getByText('14 August 1990')).toBeOnTheScreen();
  });

  it('asks again once the date is cleared', async () => {
    fireEvent.press(screen.getByRole('button', { name: 'Clear date' }));

    expect(await screen.findByText('When were you born?')).toBeOnTheScreen();
  });

  it('shows the folklore disclaimer', () => {
    expect(screen.getByText(FOLKLORE_DISCLAIMER)).toBeOnTheScreen();
  });

  it('names the sign and birthstone on the share card', async () => {
    expect(await openShareCard()).toHaveTextContent(/Leo.*My birthstone is Peridot/);
  });

  it('prints no part of the birth date on the share card', async () => {
    expect(await openShareCard()).not.toHaveTextContent(/\d|August/);
  });
});
