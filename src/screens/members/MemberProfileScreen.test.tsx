import { fireEvent, screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { ScrollView } from 'react-native';

import type { MemberProfile, Viewer } from '@/api/generated';
import { apiMock, buildErrorBody, buildMemberSummary, pressButton, renderScreen } from '@/testing';
import { buildListingSummary } from '@/testing/listing-builders';

import { DirectoryRow } from './DirectoryRow';
import { MemberProfileScreen } from './MemberProfileScreen';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));

const profile: MemberProfile = {
  member: buildMemberSummary({ id: 'ines', name: 'Inês Carvalho' }),
  hosting: false,
  bio: 'Marine biologist and keen cook.',
  linkedinUrl: 'https://www.linkedin.com/in/ines',
  staysHosted: 14,
  createdAt: '2024-06-01T12:00:00Z',
  listings: [],
  reviews: [],
};

function pressDirectoryRow() {
  const row = renderScreen(() => (
    <DirectoryRow entry={{ id: 'ines', member: profile.member, hosting: false }} />
  ));
  fireEvent.press(screen.getByText(profile.member.name));
  row.unmount();
}

async function renderProfile(viewer?: Partial<Viewer>) {
  apiMock.onGet('/members/ines').reply(200, profile);
  const result = renderScreen(MemberProfileScreen, { params: { memberId: 'ines' }, viewer });
  await screen.findByText(profile.bio);
  return result;
}

test('shows the directory row’s data before the profile loads', async () => {
  pressDirectoryRow();

  const loaded = renderProfile();

  expect(screen.getByRole('heading', { name: 'Inês Carvalho' })).toBeOnTheScreen();
  await loaded;
});

test('drops the directory row’s data when the profile is hidden', async () => {
  pressDirectoryRow();
  apiMock.onGet('/members/ines').reply(404, buildErrorBody('not_found'));

  renderScreen(MemberProfileScreen, { params: { memberId: 'ines' } });

  expect(await screen.findByText('This profile isn’t available')).toBeOnTheScreen();
  expect(screen.queryByText('Inês Carvalho')).toBeNull();
});

test('opens the LinkedIn URL', async () => {
  jest.mocked(openURL).mockResolvedValue(true);
  await renderProfile();

  fireEvent.press(screen.getByRole('link', { name: 'LinkedIn' }));

  expect(openURL).toHaveBeenCalledWith('https://www.linkedin.com/in/ines');
});

test('the Listings button scrolls to the listings', async () => {
  apiMock.onGet('/members/ines').reply(200, { ...profile, listings: [buildListingSummary()] });
  renderScreen(MemberProfileScreen, { params: { memberId: 'ines' } });
  fireEvent(await screen.findByText('Stay with Inês'), 'layout', { nativeEvent: { layout: { y: 520 } } });

  await pressButton('Listings');

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 520 });
});

test('has no Listings button for a member without listings', async () => {
  await renderProfile();

  expect(screen.queryByRole('button', { name: 'Listings' })).toBeNull();
});

test.each([
  ['Report member', 'Report', { targetType: 'member', targetId: 'ines' }],
  ['Block member', 'BlockMember', { memberId: 'ines' }],
])('the menu’s %s action opens %s', async (label, routeName, params) => {
  const { onNavigate } = await renderProfile();

  fireEvent.press(screen.getByRole('button', { name: 'Profile options' }));
  fireEvent.press(await screen.findByRole('button', { name: label }));

  expect(onNavigate).toHaveBeenCalledWith(routeName, params);
});

describe('the viewer’s own profile', () => {
  test('offers Edit instead of Message', async () => {
    await renderProfile({ id: 'ines' });

    expect(screen.getByRole('button', { name: 'Edit profile' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Message' })).toBeNull();
  });

  test('asks for a missing photo and city', async () => {
    await renderProfile({ id: 'ines', photoKey: undefined, place: undefined });

    expect(screen.getByText('Add a photo and your city')).toBeOnTheScreen();
  });

  test('says which fields others do not see', async () => {
    await renderProfile({ id: 'ines', organization: 'Ocean Lab', showOrganization: false });

    expect(screen.getByText('Only you see your organization')).toBeOnTheScreen();
  });
});
