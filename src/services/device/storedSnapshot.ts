import AsyncStorage from '@react-native-async-storage/async-storage';
import type { WidgetSnapshot } from '@/domain/widget/snapshot';
import { REFRESH_VIEW, widgetView, type WidgetSize, type WidgetView } from '@/domain/widget/widgetView';

const keyIn = (space: string): string => `${space}/widget`;

export function storeSnapshot(space: string, snapshot: WidgetSnapshot): Promise<void> {
  return AsyncStorage.setItem(keyIn(space), JSON.stringify(snapshot));
}

/** A snapshot that is missing or unreadable asks the owner to open the app. */
export async function storedView(space: string, size: WidgetSize): Promise<WidgetView> {
  try {
    const snapshot = JSON.parse((await AsyncStorage.getItem(keyIn(space))) ?? '') as WidgetSnapshot;
    return snapshot.updatedAt ? widgetView(snapshot, size, new Date()) : REFRESH_VIEW;
  } catch {
    return REFRESH_VIEW;
  }
}
