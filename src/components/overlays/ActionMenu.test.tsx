import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler, Platform, Text } from 'react-native';

import { renderWithProviders } from '../../../test/render';
import { ActionMenu } from './ActionMenu';

function OpenMenu({ onReport = () => {} }) {
  const [isOpen, setIsOpen] = useState(true);
  return (
    <>
      <Text>Screen content</Text>
      <ActionMenu
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        actions={[false, { label: 'Report', icon: 'flag-outline', onPress: onReport }]}
      />
    </>
  );
}

afterEach(() => jest.restoreAllMocks());

test('choosing an action runs it and closes the menu', async () => {
  const onReport = jest.fn();
  await renderWithProviders(<OpenMenu onReport={onReport} />);

  await fireEventAsync.press(await screen.findByRole('button', { name: 'Report' }));

  expect(onReport).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Report')).toBeNull();
});

test('Android Back closes the menu and not the screen', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const { navigationRef } = await renderWithProviders(<OpenMenu />);
  await screen.findByText('Report');
  const [, handleBack] = addListener.mock.calls[0];

  const isHandled = await act(async () => (handleBack as () => boolean)());

  expect(isHandled).toBe(true);
  expect(screen.queryByText('Report')).toBeNull();
  expect(navigationRef.getCurrentRoute()?.name).toBe('Today');
});

test('an open menu hides the screen from screen readers', async () => {
  await renderWithProviders(<OpenMenu />);

  await screen.findByText('Report');

  expect(screen.queryByText('Screen content')).toBeNull();
});

test('closing the menu returns the screen to screen readers', async () => {
  await renderWithProviders(<OpenMenu />);

  await fireEventAsync.press(await screen.findByRole('button', { name: 'Cancel' }));

  expect(screen.getByText('Screen content')).toBeOnTheScreen();
});
