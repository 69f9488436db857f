import { screen } from '@testing-library/react-native';

import { renderScreen } from '@/testing';

import { AboutScreen } from './AboutScreen';

const community = { name: 'Meridian Fellows', rules: 'Be kind.\nStays are free.' };

test.each(['Meridian Fellows', 'Stays are free.', 'admins@example.org', 'GeoNames', 'CC BY 4.0'])(
  'shows “%s”',
  (text) => {
    renderScreen(AboutScreen, {
      viewer: { community: { ...community, contactEmail: 'admins@example.org' } },
    });

    expect(screen.getByText(text)).toBeOnTheScreen();
  },
);

test('omits the contact row if the community has no address', () => {
  renderScreen(AboutScreen, { viewer: { community } });

  expect(screen.queryByText('Email the admins')).not.toBeOnTheScreen();
});
