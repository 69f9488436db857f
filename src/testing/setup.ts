import Ionicons from '@expo/vector-icons/Ionicons';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager, onlineManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { queryClient } from '@/api/query-client';
import { resetOverlays } from '@/components/overlay/overlay-store';
import { setSessionToken } from '@/stores/session/token';

import { apiMock } from './api-mock';

jest.spyOn(Image, 'clearDiskCache').mockResolvedValue(true);
jest.spyOn(Image, 'clearMemoryCache').mockResolvedValue(true);

configure({ asyncUtilTimeout: 10_000 });
notifyManager.setNotifyFunction((notify) => void act(notify));

const { queries, mutations } = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...queries, retry: false },
  mutations: { ...mutations, gcTime: Infinity },
});

// An icon that mounts before its font has loaded updates its state outside `act`.
beforeAll(() => Ionicons.loadFont());

beforeEach(async () => {
  apiMock.reset();
  resetOverlays();
  queryClient.clear();
  onlineManager.setOnline(true);
  setSessionToken(undefined);
  await AsyncStorage.clear();
});
