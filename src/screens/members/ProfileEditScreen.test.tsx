import { fireEvent, screen } from '@testing-library/react-native';

import { apiMock, buildErrorBody, buildViewer, getRequestBodies, pressButton, renderScreen } from '@/testing';

import { ProfileEditScreen } from './ProfileEditScreen';

/** Returns the body that the form sent. */
async function saveProfile() {
  apiMock.onPut('/me/profile').reply(200, buildViewer());
  await pressButton('Save profile');
  await screen.findByText('Profile saved');
  return getRequestBodies('put', '/me/profile')[0];
}

test('returns to the viewer’s profile after saving', async () => {
  const { onNavigate } = renderScreen(ProfileEditScreen);

  await saveProfile();

  expect(onNavigate).toHaveBeenCalledWith('MemberProfile', { memberId: 'viewer-id' });
});

test('keeps the fields that were not edited', async () => {
  const saved = { photoKey: 'photo-1', organization: 'Ocean Lab', showLocation: false };
  renderScreen(ProfileEditScreen, { viewer: saved });

  fireEvent.changeText(screen.getByLabelText('Name'), 'Amara O.');

  expect(await saveProfile()).toMatchObject({ ...saved, name: 'Amara O.' });
});

test('accepts a bio of 500 emoji', async () => {
  const bio = '🌊'.repeat(500);
  renderScreen(ProfileEditScreen);

  fireEvent.changeText(screen.getByLabelText('Bio'), bio);

  expect(await saveProfile()).toMatchObject({ bio });
});

test.each([
  ['Bio', 'too long', '🌊'.repeat(501)],
  ['Name', 'blank', '   '],
])('sends nothing while %s is %s', async (label, _, value) => {
  renderScreen(ProfileEditScreen);
  fireEvent.changeText(screen.getByLabelText(label), value);

  await pressButton('Save profile');

  expect(await screen.findByText('Check the highlighted fields.')).toBeOnTheScreen();
  expect(getRequestBodies('put', '/me/profile')).toEqual([]);
});

test('explains a LinkedIn URL that the server rejects, and keeps it', async () => {
  apiMock.onPut('/me/profile').reply(400, buildErrorBody('invalid_input', { linkedinUrl: 'is invalid' }));
  renderScreen(ProfileEditScreen);
  fireEvent.changeText(screen.getByLabelText('LinkedIn'), 'example.org/amara');

  await pressButton('Save profile');

  expect(await screen.findByText(/Use the link to your LinkedIn profile/)).toBeOnTheScreen();
  expect(screen.getByLabelText('LinkedIn')).toHaveDisplayValue('example.org/amara');
});

test('removes the photo', async () => {
  renderScreen(ProfileEditScreen, { viewer: { photoKey: 'photo-1' } });

  await pressButton('Change photo');
  await pressButton('Remove photo');

  expect(await saveProfile()).not.toHaveProperty('photoKey');
});

test('cannot save while the photo has failed to upload', async () => {
  apiMock.onPost('/media').networkError();
  renderScreen(ProfileEditScreen);

  await pressButton('Add a photo');

  expect(await screen.findByText('Retry')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save profile' })).toBeDisabled();
});

test('asks before discarding a changed privacy setting', async () => {
  renderScreen(ProfileEditScreen);
  fireEvent(screen.getByRole('switch', { name: 'Show my city' }), 'valueChange', false);

  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
