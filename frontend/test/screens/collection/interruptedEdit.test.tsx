import { renderRouter, screen } from 'expo-router/testing-library';
import { configureStore } from '@reduxjs/toolkit';
import { Stack } from 'expo-router';
import { Provider } from 'react-redux';
import { useInterruptedEditRedirect } from '@/hooks/useInterruptedEditRedirect';
import { draftSlice, draftsRecovered } from '@/store/collection/draftSlice';

function Layout() {
  useInterruptedEditRedirect();
  return <Stack />;
}

it.each([
  ['reopens a form that had the camera open', true, '/collection/edit?id=geode'],
  ['does not reopen any other unsaved form', false, '/'],
])('%s', (_behaviour, isPickerOpen, expectedPath) => {
  const store = configureStore({ reducer: { [draftSlice.name]: draftSlice.reducer } });
  store.dispatch(draftsRecovered([{ itemId: 'geode', isPickerOpen }]));

  renderRouter(
    { _layout: Layout, index: () => null, 'collection/edit': () => null },
    { wrapper: ({ children }) => <Provider store={store}>{children}</Provider> },
  );

  expect(screen).toHavePathnameWithParams(expectedPath);
});
