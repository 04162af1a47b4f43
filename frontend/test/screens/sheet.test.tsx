import { act, screen, waitFor, within } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { ToastHost } from '@/components/shell/ToastHost';
import { Sheet } from '@/components/ui/Sheet';
import { showErrorToast } from '@/services/toast';
import { renderComponent } from '@/test/support/renderComponent';

function ScreenWithSheet(sheetProps) {
  return (
    <>
      <Sheet title="Filters" {...sheetProps} />
      <ToastHost />
    </>
  );
}

function queryTextInModal(text) {
  return within(screen.UNSAFE_getByType(Modal)).queryByText(text);
}

it('shows a toast above an open sheet', async () => {
  await renderComponent(<ScreenWithSheet isOpen />);

  act(() => showErrorToast('Not saved'));

  expect(queryTextInModal('Not saved')).toBeOnTheScreen();
});

it('shows a toast above an open sheet after the screen beneath has rendered again', async () => {
  await renderComponent(<ScreenWithSheet isOpen />);
  screen.rerender(<ScreenWithSheet isOpen />);

  act(() => showErrorToast('Not saved'));

  expect(queryTextInModal('Not saved')).toBeOnTheScreen();
});

it('keeps a toast visible when its sheet closes', async () => {
  await renderComponent(<ScreenWithSheet isOpen />);
  act(() => showErrorToast('Not saved'));

  screen.rerender(<ScreenWithSheet isOpen={false} />);
  await waitFor(() => expect(screen.queryByText('Filters')).not.toBeOnTheScreen());

  expect(await screen.findByText('Not saved')).toBeOnTheScreen();
});

it('calls onClose only after its modal has unmounted', async () => {
  const onClose = jest.fn(() => ({ modalCount: screen.UNSAFE_queryAllByType(Modal).length }));
  await renderComponent(<ScreenWithSheet isOpen onClose={onClose} />);

  screen.rerender(<ScreenWithSheet isOpen={false} onClose={onClose} />);

  await waitFor(() => expect(onClose).toHaveReturnedWith({ modalCount: 0 }));
});
