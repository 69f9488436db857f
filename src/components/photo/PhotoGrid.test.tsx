import { fireEvent, screen } from '@testing-library/react-native';

import { renderScreen } from '@/testing';

import { PhotoGrid } from './PhotoGrid';

function renderSixPhotos() {
  renderScreen(() => <PhotoGrid photoKeys={['a', 'b', 'c', 'd', 'e', 'f']} />);
}

test('photos beyond the fourth are counted', () => {
  renderSixPhotos();
  expect(screen.getByText('+2')).toBeOnTheScreen();
});

test('the viewer opens on the tapped photo', () => {
  renderSixPhotos();
  fireEvent.press(screen.getByRole('button', { name: 'Photo 2 of 6' }));
  expect(screen.getByText('2 / 6')).toBeOnTheScreen();
});

test('the viewer has a button in place of the swipe', async () => {
  renderSixPhotos();
  fireEvent.press(screen.getByRole('button', { name: 'Photo 2 of 6' }));
  fireEvent.press(screen.getByRole('button', { name: 'Next photo' }));
  expect(await screen.findByText('3 / 6')).toBeOnTheScreen();
});
