import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import { credentials } from '../api/credentials';
import { queryClient } from '../api/queryClient';
import { fakeApi } from './fakeApi';
import { notificationCentre } from './fakeNotifications';

configure({ asyncUtilTimeout: 30_000 });

// With no retry and no collection timer, a failure shows at once and Jest can exit.
const { queries, mutations } = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...queries, retry: false, gcTime: Infinity },
  mutations: { ...mutations, gcTime: Infinity },
});

beforeEach(async () => {
  credentials.set(null);
  queryClient.clear();
  onlineManager.setOnline(true);
  fakeApi.reset();
  notificationCentre.reset();
  await AsyncStorage.clear();
});
