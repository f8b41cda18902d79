import { Platform } from 'react-native';
import type { Services } from '@/services/Services';
import { showStorePanel } from './storePanel';
import { withStandIns } from './withStandIns';

export function createServices(space = 'paidmark'): Services {
  if (Platform.OS === 'web') void showStorePanel();
  return withStandIns(space);
}
