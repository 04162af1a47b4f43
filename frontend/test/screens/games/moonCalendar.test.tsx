import { renderWithCatalogue } from '@/test/support/renderWithCatalogue';
import { fireEvent, screen } from '@testing-library/react-native';
import { FOLKLORE_DISCLAIMER } from '@/constants/copy';
import { buildCrystal } from '@/test/support/crystalFactory';
import { setDeviceTime } from '@/test/support/deviceClock';
import { openShareCard } from '@/test/support/shareCard';

async function renderCalendar({ now = new Date(2027, 0, 8, 9), crystals = [] } = {}) {
  setDeviceTime(now.toISOString());
  await renderWithCatalogue(crystals, { location: '/games/moon' });
  await screen.findByRole('heading', { name: 'Moon calendar' });
}

const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));
const getSelectedDay = () => screen.getByRole('radio', { checked: true });

it('opens on today', async () => {
  await renderCalendar({ now: new Date(2027, 0, 8, 9) });

  expect(getSelectedDay()).toHaveAccessibleName('Today, Friday 8 January: Waxing crescent');
});

it('shows every day of the month', async () => {
  await renderCalendar({ now: new Date(2028, 1, 1) });

  expect(screen.getAllByRole('radio')).toHaveLength(29);
});

it('announces the next full moon', async () => {
  await renderCalendar({ now: new Date(2027, 0, 8, 9) });

  expect(screen.getByRole('button', { name: /Next full moon/ })).toHaveTextContent(
    /Friday 22 January.*in 14 days/,
  );
});

it('still announces a full moon on the evening of its day', async () => {
  await renderCalendar({ now: new Date(2027, 0, 22, 18) });

  expect(screen.getByText('Wolf Moon · today')).toBeOnTheScreen();
});

it('jumps to a next full moon in the following month', async () => {
  await renderCalendar({ now: new Date(2027, 0, 25) });

  pressButton(/Next full moon/);

  expect(getSelectedDay()).toHaveAccessibleName('Saturday 20 February: Full moon');
});

it('describes the day that is pressed', async () => {
  await renderCalendar();

  fireEvent.press(screen.getByRole('radio', { name: /15 January/ }));

  expect(screen.getByRole('heading', { name: 'First quarter' })).toBeOnTheScreen();
});

it.each([
  ['Next month', 'February 2027'],
  ['Previous month', 'December 2026'],
])('moves from 31 January by %s to %s', async (buttonName, expectedHeading) => {
  await renderCalendar({ now: new Date(2027, 0, 31) });

  pressButton(buttonName);

  expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
});

it('returns to today from another month', async () => {
  await renderCalendar();
  pressButton('Next month');

  pressButton('Today');

  expect(getSelectedDay()).toHaveAccessibleName(/^Today/);
});

it('suggests the crystal of the phase', async () => {
  await renderCalendar({
    now: new Date(2027, 0, 22),
    crystals: [buildCrystal({ name: 'Moonstone' })],
  });

  expect(await screen.findByRole('button', { name: /Moonstone/ })).toBeOnTheScreen();
});

it('shows the folklore disclaimer', async () => {
  await renderCalendar();

  expect(screen.getByText(FOLKLORE_DISCLAIMER)).toBeOnTheScreen();
});

it('puts the selected day on the share card', async () => {
  await renderCalendar();

  pressButton(/Next full moon/);

  expect(await openShareCard()).toHaveTextContent(/22 January 2027.*Wolf Moon/);
});
