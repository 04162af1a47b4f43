import { renderCollection } from '@/test/support/collection/renderCollection';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pickDate } from '@/test/support/FakeDatePicker';
import { pressButton } from '@/test/support/pressButton';
import { failDatabaseWrites } from '@/test/support/sqlConnection';

const DRAFT_NOTICE = 'We kept the entry you hadn’t saved.';

async function openForm() {
  const app = await renderCollection();
  await pressButton('Add a crystal');
  return app;
}

async function typeText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

async function saveNewItem() {
  await pressButton('Save');
  await screen.findByText('Added to your collection');
}

function waitUntilFormCloses() {
  return waitFor(() => expect(screen.queryByLabelText('Notes')).toBeNull());
}

describe('saving', () => {
  it('stores what was typed', async () => {
    const { getItems } = await openForm();
    await typeText('Name', ' Geode ');
    await typeText('Price paid (£)', '£12.5');
    await typeText('Notes', 'From the fair');

    await saveNewItem();

    expect(getItems()).toMatchObject([
      { customName: 'Geode', pricePaidMinor: 1250, notes: 'From the fair' },
    ]);
  });

  it('links a crystal chosen from the guide', async () => {
    const { getItems } = await openForm();
    await pressButton('Crystal: Choose from the guide');
    await pressButton(/^Amethyst/);

    await saveNewItem();

    expect(getItems()).toMatchObject([{ crystalId: 'amethyst' }]);
  });

  it('stores the local date of a pick just after midnight in summer time', async () => {
    const { getItems } = await openForm();
    await typeText('Name', 'Geode');
    await pickDate('Date acquired', new Date('2020-06-30T23:30:00Z'));

    await saveNewItem();

    expect(getItems()).toMatchObject([{ acquiredOn: '2020-07-01' }]);
  });

  it('fills the form from its URL', async () => {
    const { getItems } = await renderCollection({
      location:
        '/collection/edit?crystalId=amethyst&customName=Small%20cluster&acquiredOn=2020-07-01&pricePaidMinor=450',
    });

    await saveNewItem();

    expect(getItems()).toMatchObject([
      {
        crystalId: 'amethyst',
        customName: 'Small cluster',
        acquiredOn: '2020-07-01',
        pricePaidMinor: 450,
      },
    ]);
  });

  it('fills in the crystal whose guide entry opened the form', async () => {
    await renderCollection({ location: '/crystal/amethyst' });

    await pressButton('Add to my collection');

    expect(await screen.findByRole('button', { name: 'Crystal: Amethyst' })).toBeOnTheScreen();
  });

  it('adds one item when Save is pressed twice', async () => {
    const { getItems } = await openForm();
    await typeText('Name', 'Geode');
    const saveButton = screen.getByRole('button', { name: 'Save' });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await waitUntilFormCloses();

    expect(getItems()).toHaveLength(1);
  });

  it('keeps the form’s content and says why when the write fails', async () => {
    const { services } = await openForm();
    await typeText('Name', 'Geode');
    await failDatabaseWrites(services);

    await pressButton('Save');

    expect(await screen.findByText(/couldn’t save this.*storage is full/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Geode');
  });
});

describe('validation', () => {
  it('asks for a name or a crystal', async () => {
    await openForm();

    await pressButton('Save');

    expect(await screen.findByText(/^Give it a name/)).toBeOnTheScreen();
  });

  it('explains an ambiguous price', async () => {
    await openForm();
    await typeText('Price paid (£)', '12,50');

    await pressButton('Save');

    expect(await screen.findByText(/^Use a full stop for pence/)).toBeOnTheScreen();
  });

  it('counts the characters of the notes', async () => {
    await openForm();

    await typeText('Notes', 'Gift 💎');

    expect(screen.getByText('6 of 2,000 characters')).toBeOnTheScreen();
  });
});

describe('leaving', () => {
  it('closes an unchanged form without asking', async () => {
    await openForm();

    await pressButton('Back');

    expect(await screen.findByText('Start your collection')).toBeOnTheScreen();
  });

  it('stays on a changed form when the user keeps editing', async () => {
    await openForm();
    await typeText('Name', 'Geode');

    await pressButton('Back');
    await pressButton('Keep editing');
    await waitFor(() => expect(screen.queryByText('Discard your changes?')).toBeNull());

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Geode');
  });

  it.each([
    ['discarded', ['Back', 'Discard']],
    ['saved', ['Save']],
  ])('leaves no draft of a %s form', async (_outcome, buttonNames) => {
    const { restartApp } = await openForm();
    await typeText('Name', 'Geode');
    for (const name of buttonNames) await pressButton(name);
    await waitUntilFormCloses();

    await restartApp();
    await screen.findByRole('heading', { name: 'Collection' });

    expect(screen.queryByText(DRAFT_NOTICE)).toBeNull();
  });

  it('offers the typed text again after the app is killed', async () => {
    const { restartApp } = await openForm();
    await typeText('Notes', 'A long story');

    await restartApp();
    await screen.findByText(DRAFT_NOTICE);
    await pressButton('Continue');

    expect(await screen.findByLabelText('Notes')).toHaveDisplayValue('A long story');
  });
});
