import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';

import { renderScreen } from '@/testing';
import { useAppearanceStore } from '@/theme';
import { palettes } from '@/theme/colors';

import { AppearanceScreen } from './AppearanceScreen';

function chooseOption(name: string) {
  renderScreen(AppearanceScreen);
  fireEvent.press(screen.getByRole('radio', { name }));
}

beforeEach(() => {
  useAppearanceStore.setState({ colorMode: 'system', textSize: 'medium' });
});

test('choosing a theme recolours the preview', () => {
  chooseOption('Dark');
  expect(screen.getByText(/This is how/)).toHaveStyle({ color: palettes.dark.text });
});

test('choosing a text size resizes the preview', () => {
  renderScreen(AppearanceScreen);
  fireEvent.press(screen.getByRole('tab', { name: 'Largest' }));
  expect(screen.getByText(/This is how/)).toHaveStyle({ fontSize: 22 });
});

test('the choice is stored on the device', async () => {
  chooseOption('High contrast');
  expect(await AsyncStorage.getItem('porchlight.appearance')).toContain('"colorMode":"highContrast"');
});
