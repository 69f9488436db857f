import { screen, waitFor } from '@testing-library/react-native';

import { usePhotoList } from '@/hooks/use-photo-list';
import { apiMock, buildErrorBody, pressButton, renderScreen } from '@/testing';

import { AppText } from '../AppText';
import { PhotoField } from './PhotoField';

function renderField(initialKeys: string[] = []) {
  return renderScreen(function Form() {
    const photos = usePhotoList(initialKeys, 3);
    return (
      <>
        <PhotoField hasCover photos={photos} />
        <AppText>{photos.unfinishedReason ?? `Keys: [${photos.keys.join()}]`}</AppText>
      </>
    );
  });
}

test('appends the key of an uploaded photo', async () => {
  apiMock.onPost('/media').reply(201, { key: 'b' });
  renderField(['a']);

  await pressButton('Add photos');

  expect(await screen.findByText('Keys: [a,b]')).toBeOnTheScreen();
});

test('limits the picker to the remaining count', async () => {
  apiMock.onPost('/media').reply(201, { key: 'b' });
  const { adapters } = renderField(['a']);

  await pressButton('Add photos');

  expect(adapters.photos.pickPhotos).toHaveBeenCalledWith(2);
});

test('offers no more photos at the limit', () => {
  renderField(['a', 'b', 'c']);

  expect(screen.queryByRole('button', { name: 'Add photos' })).not.toBeOnTheScreen();
});

test('is unfinished during an upload', async () => {
  apiMock.onPost('/media').reply(() => new Promise(() => {}));
  renderField();

  await pressButton('Add photos');

  expect(await screen.findByText('You can save once the upload has finished.')).toBeOnTheScreen();
});

test('aborts the upload of a removed photo', async () => {
  apiMock.onPost('/media').reply(() => new Promise(() => {}));
  renderField();
  await pressButton('Add photos');
  await waitFor(() => expect(apiMock.history.post).toHaveLength(1));

  await pressButton('Remove photo 1');

  expect(apiMock.history.post[0]?.signal?.aborted).toBe(true);
});

test('uploads a failed photo again on Retry', async () => {
  apiMock.onPost('/media').replyOnce(503, buildErrorBody('blob_store_unavailable'));
  apiMock.onPost('/media').replyOnce(201, { key: 'a' });
  renderField();
  await pressButton('Add photos');

  await pressButton('Retry photo 1');

  expect(await screen.findByText('Keys: [a]')).toBeOnTheScreen();
});

test('explains a photo that cannot be decoded', async () => {
  const { adapters } = renderField();
  jest.mocked(adapters.photos.compressPhoto).mockRejectedValue(new Error('decoding failed'));

  await pressButton('Add photos');

  expect(await screen.findByText(/couldn’t be opened/)).toBeOnTheScreen();
});

test.each([
  ['Photo 3 of 3', 'Make cover photo', 'c,a,b'],
  ['Photo 3 of 3', 'Move earlier', 'a,c,b'],
  ['Photo 1 of 3, cover', 'Move later', 'b,a,c'],
  ['Photo 2 of 3', 'Remove photo', 'a,c'],
])('applies the option of "%s" named "%s"', async (photoName, optionName, expectedKeys) => {
  renderField(['a', 'b', 'c']);

  await pressButton(photoName);
  await pressButton(optionName);

  expect(await screen.findByText(`Keys: [${expectedKeys}]`)).toBeOnTheScreen();
});

test('links to Settings when library access is denied', async () => {
  const { adapters } = renderField();
  jest.mocked(adapters.photos.pickPhotos).mockResolvedValue({ isAccessDenied: true, uris: [] });
  await pressButton('Add photos');

  await pressButton('Open Settings');

  expect(adapters.settings.openSettings).toHaveBeenCalled();
});

test('aborts its uploads when the form closes', async () => {
  apiMock.onPost('/media').reply(() => new Promise(() => {}));
  const { unmount } = renderField();
  await pressButton('Add photos');

  unmount();

  expect(apiMock.history.post[0].signal.aborted).toBe(true);
});
