import { renderWithCatalogue } from '@/test/support/renderWithCatalogue';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { FOLKLORE_DISCLAIMER } from '@/constants/copy';
import { buildCrystal } from '@/test/support/crystalFactory';
import { openShareCard } from '@/test/support/shareCard';

const ANSWER_LABELS = ['Calm', 'Purples', 'In the woods', 'Sparkling points', 'By my bed'];
const CRYSTALS = [
  buildCrystal({ name: 'Amethyst', colours: ['purple'], folkloreThemes: ['calm'] }),
  buildCrystal({ name: 'Citrine', colours: ['yellow'], folkloreThemes: ['creativity'] }),
  buildCrystal({ name: 'Howlite', colours: ['white'], folkloreThemes: ['calm'] }),
  buildCrystal({ name: 'Sodalite', colours: ['blue'], folkloreThemes: ['intuition'] }),
];

function renderFinder(crystals = CRYSTALS, options = {}) {
  return renderWithCatalogue(crystals, { location: '/games/crystal-finder', ...options });
}

async function selectAnswers(labels) {
  for (const name of labels) fireEvent.press(await screen.findByRole('radio', { name }));
}

async function completeQuiz(labels = ANSWER_LABELS) {
  await selectAnswers(labels);
  await screen.findByText('Your crystal is');
}

const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));

describe('questions', () => {
  beforeEach(() => renderFinder());

  it('advances the progress after an answer', async () => {
    await selectAnswers(['Calm']);

    await screen.findByText('Question 2 of 5');
    expect(screen.getByRole('progressbar', { name: 'Progress' })).toHaveAccessibilityValue({
      now: 40,
    });
  });

  it('applies a quick second tap to the same question', async () => {
    await selectAnswers(['Calm']);

    fireEvent.press(screen.getByRole('radio', { name: 'Love' }));

    expect(screen.getByRole('radio', { checked: true })).toHaveTextContent('Love');
  });

  it('shows the earlier answer after Back', async () => {
    await selectAnswers(['Luck']);
    await screen.findByText('Question 2 of 5');

    pressButton('Back');

    expect(screen.getByRole('radio', { checked: true })).toHaveTextContent('Luck');
  });

  if (Platform.OS === 'android') {
    it('returns to the previous question on the hardware back button', async () => {
      await selectAnswers(['Luck']);
      await screen.findByText('Question 2 of 5');

      act(() => DeviceEventEmitter.emit('hardwareBackPress'));

      expect(screen.getByText('Question 1 of 5')).toBeOnTheScreen();
    });
  }
});

describe('results', () => {
  beforeEach(async () => {
    await renderFinder();
    await completeQuiz();
  });

  it('shows three crystals in order, each with its reason', () => {
    const links = screen.getAllByRole('link');

    expect(links).toHaveLength(3);
    expect(links[0]).toHaveTextContent(/Amethyst.*Comes in shades of purple/);
    expect(links[1]).toHaveTextContent(/Howlite.*Linked in folklore with calm/);
    expect(links[2]).toHaveTextContent(/Sodalite.*Linked in folklore with intuition/);
  });

  it('shows the folklore disclaimer', () => {
    expect(screen.getByText(FOLKLORE_DISCLAIMER)).toBeOnTheScreen();
  });

  it('opens a crystal in the guide', async () => {
    fireEvent.press(screen.getByRole('link', { name: /Howlite/ }));

    expect(await screen.findByText(CRYSTALS[2].formation)).toBeOnTheScreen();
  });

  it('uses an answer that was changed after Back', async () => {
    pressButton('Back');

    await completeQuiz(['On my desk']);

    expect(screen.getAllByRole('link')[2]).toHaveTextContent(/Citrine/);
  });

  it('clears the answers on Start again', () => {
    pressButton('Start again');

    expect(screen.getByRole('radio', { name: 'Calm' })).not.toBeChecked();
  });

  it('names all three crystals on the share card', async () => {
    expect(await openShareCard()).toHaveTextContent(/Howlite.*Sodalite.*My crystal isAmethyst/);
  });
});

it('explains an empty guide instead of showing results', async () => {
  await renderFinder([]);

  await selectAnswers(ANSWER_LABELS);

  expect(await screen.findByText('No crystals to suggest yet')).toBeOnTheScreen();
});

it('records a finished quiz after opt-in', async () => {
  const { fakeApi } = await renderFinder(CRYSTALS, { settings: { analyticsOptIn: true } });

  await completeQuiz();

  await waitFor(() =>
    expect(fakeApi.getRequests('POST /events').map(({ body }) => body.name)).toContain(
      'crystal_finder_finished',
    ),
  );
});
