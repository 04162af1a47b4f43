import { renderGuide, typeQuery } from '@/test/support/renderGuide';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { buildCrystal } from '@/test/support/crystalFactory';

const AMETHYST = buildCrystal({ name: 'Amethyst' });
const PYRITE = buildCrystal({ name: 'Pyrite', aliases: ['Fool’s Gold'] });
const LARGE_CATALOGUE = [...'ABCZ'].flatMap((letter) =>
  Array.from({ length: 100 }, (_, index) => buildCrystal({ name: `${letter} crystal ${index}` })),
);

it('shows the number of crystals', async () => {
  await renderGuide([AMETHYST, PYRITE]);

  expect(screen.getByText('2 crystals')).toBeOnTheScreen();
});

it('mounts only about a screenful of a large catalogue', async () => {
  await renderGuide(LARGE_CATALOGUE);

  expect(screen.getAllByRole('link').length).toBeLessThan(20);
});

it('marks a crystal that has a handling warning', async () => {
  await renderGuide([buildCrystal({ hazards: [{ kind: 'lead', warning: 'Contains lead.' }] })]);

  expect(screen.getByText('Handle with care')).toBeOnTheScreen();
});

it('opens a crystal from its row', async () => {
  await renderGuide([AMETHYST]);

  fireEvent.press(screen.getByRole('link', { name: /Amethyst/ }));

  expect(await screen.findByText(AMETHYST.summary)).toBeOnTheScreen();
});

describe('search', () => {
  it('says which alias matched', async () => {
    await renderGuide([AMETHYST, PYRITE]);

    typeQuery('fools gold');

    expect(screen.getByRole('link')).toHaveTextContent(/Pyrite.*Also called Fool’s Gold/);
  });

  it('says when it offers close spellings', async () => {
    await renderGuide([AMETHYST, PYRITE]);

    typeQuery('amathyst');

    expect(screen.getByText('No exact match. 1 crystal comes close.')).toBeOnTheScreen();
    expect(screen.getByRole('link')).toHaveTextContent(/Amethyst/);
  });

  it('says when no crystals match', async () => {
    await renderGuide([AMETHYST, PYRITE]);

    typeQuery('kryptonite');

    expect(screen.getByText('No crystals match')).toBeOnTheScreen();
  });

  it('is cleared by Clear filters when it has no matches', async () => {
    await renderGuide([AMETHYST, PYRITE]);
    typeQuery('kryptonite');

    fireEvent.press(screen.getByRole('button', { name: 'Clear filters' }));

    expect(screen.getAllByRole('link')).toHaveLength(2);
  });

  it('hides the title when the keyboard leaves little height', async () => {
    await renderGuide([AMETHYST]);

    await act(async () =>
      DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { screenY: 315, height: 253 } }),
    );

    expect(screen.queryByText('Crystal guide')).not.toBeOnTheScreen();
  });
});

describe('letter index', () => {
  function adjustLetterIndex(actionName) {
    const letterIndex = screen.getByRole('adjustable', { name: 'Letter index' });
    fireEvent(letterIndex, 'accessibilityAction', { nativeEvent: { actionName } });
  }

  it.each([
    ['the letter under the pointer', 50, 'C crystal 0'],
    ['the last letter when the drag passes its end', 500, 'Z crystal 0'],
  ])('scrolls to %s', async (_description, y, expectedName) => {
    await renderGuide(LARGE_CATALOGUE);

    act(() => fireGestureHandler(getByGestureTestId('letter-drag'), [{ y: 0 }, { y: 0 }, { y }]));

    expect(await screen.findByText(expectedName)).toBeOnTheScreen();
  });

  it('scrolls to the next letter for a screen reader', async () => {
    await renderGuide(LARGE_CATALOGUE);

    adjustLetterIndex('increment');

    expect(await screen.findByRole('heading', { name: 'B' })).toBeOnTheScreen();
  });

  it('tells a screen reader the current letter', async () => {
    await renderGuide(LARGE_CATALOGUE);

    ['increment', 'increment', 'increment', 'decrement'].forEach(adjustLetterIndex);

    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: 'C' });
  });

  it('is hidden for search results, which are not alphabetical', async () => {
    await renderGuide(LARGE_CATALOGUE);

    typeQuery('crystal');

    expect(screen.queryByRole('adjustable')).not.toBeOnTheScreen();
  });
});

it('gives the space of the daily card prompt to search results', async () => {
  await renderGuide([AMETHYST, PYRITE]);
  const prompt = await screen.findByText('Today’s card is waiting');

  typeQuery('ame');

  expect(prompt).not.toBeOnTheScreen();
});
