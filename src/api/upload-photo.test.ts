import { apiMock } from '@/testing';

import { uploadPhoto } from './upload-photo';

// Jest provides Node's FormData, which cannot hold a file descriptor.
globalThis.FormData = jest.requireActual('react-native/Libraries/Network/FormData').default;

it('sends a file URI as the file part of a multipart body', async () => {
  const file = { uri: 'file:///cache/photo.jpg', name: 'photo.jpg', type: 'image/jpeg' };
  apiMock.onPost('/media').reply(201, { key: 'key-1' });

  await uploadPhoto(file as typeof file & Blob, { onProgress: jest.fn() });

  expect(apiMock.history.post[0]?.data.getParts()).toMatchObject([
    { fieldName: 'file', uri: 'file:///cache/photo.jpg', headers: { 'content-type': 'image/jpeg' } },
  ]);
});
