import AsyncStorage from '@react-native-async-storage/async-storage';
import { storeUnsentWork } from '../../api/storedReplies';
import { MatchStore } from './matchStore';
import { watchOtherTabs } from './otherTabs';
import { UploadQueue } from './uploadQueue';

export const matchStore = new MatchStore({ ...AsyncStorage, setItem: storeUnsentWork });
export const uploadQueue = new UploadQueue(matchStore);

void matchStore.load();
watchOtherTabs((key) => void matchStore.changedElsewhere(key));
