import { renderCollection } from '@/test/support/collection/renderCollection';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildCrystal } from '@/test/support/crystalFactory';
import { pressButton } from '@/test/support/pressButton';
import { failDatabaseWrites } from '@/test/support/sqlConnection';

function renderItems(items, options) {
  return renderCollection({
    ...options,
    async prepareDevice(device) {
      for (const fields of items) await device.addItem(fields);
    },
  });
}

describe('grid', () => {
  const items = [
    { customName: 'Large geode', pricePaidMinor: 2000, notes: 'From Whitby' },
    { customName: 'Small geode', pricePaidMinor: 450 },
  ];
  const listNames = () => screen.queryAllByText(/ geode$/).map((text) => text.props.children);

  it('shows the total paid', async () => {
    await renderItems(items);

    expect(await screen.findByText('£24.50')).toBeOnTheScreen();
  });

  it('narrows to the items that match a search', async () => {
    await renderItems(items);

    fireEvent.changeText(await screen.findByLabelText('Search your crystals'), 'whitby');

    expect(listNames()).toEqual(['Large geode']);
  });

  it('offers to clear a search that matches nothing', async () => {
    await renderItems(items);
    fireEvent.changeText(await screen.findByLabelText('Search your crystals'), 'opal');

    await pressButton('Show everything');

    expect(listNames()).toHaveLength(2);
  });

  it('applies the chosen sort order', async () => {
    await renderItems(items);

    await pressButton('Sort');
    fireEvent.press(await screen.findByRole('radio', { name: 'Highest price' }));

    await waitFor(() => expect(listNames()).toEqual(['Large geode', 'Small geode']));
  });

  it('shares a guest’s collection as CSV', async () => {
    const { services } = await renderItems(items);

    await pressButton('Backup and export');
    await pressButton(/^Export as CSV/);

    await waitFor(() =>
      expect(services.fileSharer.shareCsvText).toHaveBeenCalledWith(
        expect.stringMatching(/\.csv$/),
        expect.stringContaining('From Whitby'),
      ),
    );
  });
});

describe('item detail', () => {
  async function openItem(fields, options) {
    const app = await renderItems([{ customName: 'Geode', ...fields }], options);
    await pressButton(/^Geode/);
    return app;
  }

  it('shows the care warnings of its guide entry', async () => {
    const crystal = buildCrystal({
      waterRating: 'avoid',
      hazards: [{ kind: 'lead', warning: 'Wash your hands.' }],
    });

    await openItem({ crystalId: crystal.id }, { crystals: [crystal] });

    expect(await screen.findByText('Wash your hands.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Water: Keep dry')).toBeOnTheScreen();
  });

  it('shows an edit once it is saved', async () => {
    await openItem({ notes: 'Flawless' });

    await pressButton('Edit');
    fireEvent.changeText(await screen.findByDisplayValue('Flawless'), 'Chipped');
    await pressButton('Save');

    expect(await screen.findByText('Chipped')).toBeOnTheScreen();
  });

  it('deletes the item after a confirmation', async () => {
    await openItem();

    await pressButton('Delete');
    await pressButton('Delete crystal');

    expect(await screen.findByText('Start your collection')).toBeOnTheScreen();
  });

  it('keeps the item when the deletion is cancelled', async () => {
    const { getItems } = await openItem();

    await pressButton('Delete');
    await pressButton('Keep it');
    await waitFor(() => expect(screen.queryByText('Delete this crystal?')).toBeNull());

    expect(getItems()).toHaveLength(1);
  });

  it('says why a deletion failed', async () => {
    const { services } = await openItem();
    await pressButton('Delete');
    await failDatabaseWrites(services);

    await pressButton('Delete crystal');

    expect(await screen.findByText(/couldn’t delete that.*storage is full/)).toBeOnTheScreen();
  });

  it.each(['/collection/unknown', '/collection/edit?id=unknown'])(
    'explains that %s has no item',
    async (location) => {
      await renderCollection({ location });

      expect(await screen.findByText('That piece isn’t here')).toBeOnTheScreen();
    },
  );
});
