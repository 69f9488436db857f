import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { renderScreen } from '@/testing';

import { confirmAction, showActionSheet, showToast } from '.';

const confirmation = { title: 'Delete this post?', confirmLabel: 'Delete' };

test.each([
  ['Delete', true],
  ['Cancel', false],
])('pressing %s resolves a confirmation to %s', async (name, expected) => {
  const result = confirmAction(confirmation);
  renderScreen(() => null);
  fireEvent.press(screen.getByRole('button', { name }));
  await expect(result).resolves.toBe(expected);
});

test('a confirmation that another replaces resolves to false', async () => {
  const result = confirmAction(confirmation);
  void confirmAction(confirmation);
  await expect(result).resolves.toBe(false);
});

test('an action sheet runs the chosen action', () => {
  const onPress = jest.fn();
  renderScreen(() => null);
  act(() => showActionSheet([{ label: 'Report', onPress }]));
  fireEvent.press(screen.getByRole('button', { name: 'Report' }));
  expect(onPress).toHaveBeenCalledTimes(1);
});

test('a toast is announced', () => {
  renderScreen(() => null);
  act(() => showToast('Saved'));
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Saved');
});
