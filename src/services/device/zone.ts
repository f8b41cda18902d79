import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';
import { Platform } from 'react-native';

/** Hermes keeps the time zone that it started in, so following a new one takes a restart of the JavaScript. */
export function createZoneFollower(): () => void {
  const zoneNow = (): string | null => getCalendars()[0].timeZone;
  const zoneAtStart = zoneNow();
  return () => {
    if (Platform.OS !== 'web' && zoneNow() !== zoneAtStart) void reloadAppAsync('The time zone changed');
  };
}
