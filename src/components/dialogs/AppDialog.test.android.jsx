import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { DeviceEventEmitter, Keyboard } from 'react-native';

import { pressByRole } from '../../../dev/testing/interactions.js';
import { renderWithServices } from '../../../dev/testing/render.jsx';
import AccessibilityLayer from '../AccessibilityLayer.jsx';
import Button from '../Button.jsx';
import AppDialog from './AppDialog.jsx';

function NestedDialogs() {
  const [depth, setDepth] = useState(0);

  return (
    <AccessibilityLayer>
      <Button label="Open form" onPress={() => setDepth(1)} />
      <AppDialog visible={depth >= 1} title="Form" onDismiss={() => setDepth(0)}>
        <Button label="Open picker" onPress={() => setDepth(2)} />
        <AppDialog visible={depth === 2} title="Picker" onDismiss={() => setDepth(1)} />
      </AppDialog>
    </AccessibilityLayer>
  );
}

beforeEach(async () => {
  renderWithServices(<NestedDialogs />);
  await pressByRole('button', 'Open form');
});

test('hides the screen from screen readers while it is visible', () => {
  expect(screen.queryByRole('button', { name: 'Open form' })).toBeNull();
});

test('exposes only the top dialog to screen readers', async () => {
  await pressByRole('button', 'Open picker');

  expect(screen.getByRole('heading')).toHaveTextContent('Picker');
});

test('the back button dismisses only the top dialog', async () => {
  await pressByRole('button', 'Open picker');

  act(() => DeviceEventEmitter.emit('hardwareBackPress'));

  expect(screen.getByRole('heading')).toHaveTextContent('Form');
});

test('a press on the scrim dismisses the dialog', () => {
  fireEvent.press(screen.getByTestId('dialog-scrim'));

  expect(screen.queryByRole('heading')).toBeNull();
  expect(screen.getByRole('button', { name: 'Open form' })).toBeOnTheScreen();
});

test('a press on the scrim keeps the dialog while the keyboard is visible', () => {
  jest.spyOn(Keyboard, 'isVisible').mockReturnValueOnce(true);

  fireEvent.press(screen.getByTestId('dialog-scrim'));

  expect(screen.getByRole('heading')).toHaveTextContent('Form');
});
