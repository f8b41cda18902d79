import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import type { Services } from '../Services';
import { currencyOf } from './currencyOf';
import { createFiles } from './files';
import { haptic } from './haptic';
import { createNotifier } from './notifier';
import { createPagedRepo } from './repo/pagedRepo';
import { createZoneFollower } from './zone';

/** `space` names the storage, so that sample data can be kept apart from real data. */
export function deviceServices(space: string): Omit<Services, 'billing' | 'widgetHost'> {
  return {
    repo: createPagedRepo(AsyncStorage, space, randomUUID),
    notifier: createNotifier(),
    files: createFiles(space),
    locale() {
      const [locale] = getLocales();
      return { tag: locale.languageTag, currency: currencyOf(locale) };
    },
    now: () => new Date(),
    followZone: createZoneFollower(),
    newId: randomUUID,
    haptic,
  };
}
