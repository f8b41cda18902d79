import { describe, expect, jest, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppRegistry } from 'react-native';
import { AndroidWidget } from 'react-native-android-widget/lib/commonjs/AndroidWidget';
import { createWidgetHost } from '@/services/device/widgetHost.android';
import { urlFor, WIDGET_STATES } from '../support/widgetStates';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.useFakeTimers();

// The library's own task and tree builder run. Only the native module that draws the tree is replaced.
const draw = jest.spyOn(AndroidWidget, 'drawWidgetById');
const register = jest.spyOn(AppRegistry, 'registerHeadlessTask');
const host = createWidgetHost('paidmark');
const runTask = register.mock.lastCall[1]();

const wordsOf = (node) => [node.props.text, ...node.children.map(wordsOf)].filter(Boolean).join('|');
const drawn = (widgetName) =>
  runTask({ widgetAction: 'WIDGET_UPDATE', widgetName, widgetId: 1, width: 170, height: 170 }).then(
    () => draw.mock.lastCall[0],
  );

describe.each([
  ['small', 'PaidmarkSmall'],
  ['medium', 'PaidmarkMedium'],
])('the %s Android widget', (size, name) => {
  test.each(WIDGET_STATES)('$state', async ({ snapshot, at, [size]: words }) => {
    await host.publish(snapshot);
    jest.setSystemTime(new Date(at));
    const { light, dark } = await drawn(name);
    expect([wordsOf(light), wordsOf(dark)]).toEqual([words, words]);
    expect(light.props).toMatchObject({ clickAction: 'OPEN_URI', clickActionData: { uri: urlFor(words) } });
    expect(light.props.backgroundColor).not.toBe(dark.props.backgroundColor);
  });

  test.each([undefined, '{"totalDue', 'null', '{}', '{"updatedAt":1,"pro":true,"hasProjects":true}'])(
    'asks for a refresh when the snapshot is %s',
    async (stored) => {
      await (stored ? AsyncStorage.setItem('paidmark/widget', stored) : AsyncStorage.clear());
      expect(wordsOf((await drawn(name)).light)).toBe('Open app to refresh');
    },
  );
});

test('publishing redraws the widgets that are on the home screen', async () => {
  jest
    .spyOn(AndroidWidget, 'getWidgetInfo')
    .mockImplementation(async (widgetName) => [{ widgetName, widgetId: 7, width: 170, height: 170 }]);
  draw.mockClear();
  await host.publish(WIDGET_STATES[0].snapshot);
  await jest.advanceTimersByTimeAsync(0);
  expect(draw.mock.calls.map(([, name]) => name)).toEqual(['PaidmarkSmall', 'PaidmarkMedium']);
});
