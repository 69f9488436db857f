import { apiMock } from '@/testing';

import { uploadPhoto } from './upload-photo';

test('sends a file descriptor unchanged as the file field of a form', async () => {
  const descriptor = { uri: 'file:///cache/photo.jpg', name: 'photo.jpg', type: 'image/jpeg' };
  const append = jest.spyOn(FormData.prototype, 'append');
  apiMock.onPost('/media').reply(201, { key: 'key-1' });

  await uploadPhoto(descriptor as typeof descriptor & Blob, { onProgress: jest.fn() });

  expect(append.mock.calls).toEqual([['file', descriptor]]);
  expect(apiMock.history.post[0]?.data).toBe(append.mock.contexts[0]);
});
