import { expect, jest, test } from '@jest/globals';
import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';
import { BackHandler, DeviceEventEmitter } from 'react-native';
import { onDismissKey } from '@/components/sheets/sheetKeys';
import { createZoneFollower } from '@/services/device/zone';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));
jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));
jest.mock('react-native/Libraries/Utilities/BackHandler', () =>
  jest.requireActual('react-native/Libraries/Utilities/BackHandler.android'),
);

test('Android’s back button closes a sheet before it leaves a screen', () => {
  const closed = [];
  BackHandler.addEventListener('hardwareBackPress', () => closed.push('screen') > 0);
  const stop = onDismissKey(() => closed.push('sheet'));
  DeviceEventEmitter.emit('hardwareBackPress');
  stop();
  DeviceEventEmitter.emit('hardwareBackPress');
  expect(closed).toEqual(['sheet', 'screen']);
});

test('the app restarts only once the time zone has changed', () => {
  getCalendars.mockReturnValue([{ timeZone: 'Pacific/Auckland' }]);
  const followZone = createZoneFollower();
  followZone();
  getCalendars.mockReturnValue([{ timeZone: 'America/Los_Angeles' }]);
  followZone();
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});
