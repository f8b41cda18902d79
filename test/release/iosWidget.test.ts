import { beforeAll, describe, expect, jest, test } from '@jest/globals';
import { createWidget } from 'expo-widgets';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import vm from 'node:vm';
import { createWidgetHost } from '@/services/device/widgetHost.ios';
import { releaseBundle } from '../support/releaseBundle';
import { urlFor, WIDGET_STATES } from '../support/widgetStates';

jest.mock('expo-widgets', () => ({ createWidget: jest.fn() }));
jest.mock('@expo/ui/swift-ui', () => ({}));
jest.mock('@expo/ui/swift-ui/modifiers', () => ({}));

const runtime = vm.createContext({ console });
const NATIVE_VIEWS = readFileSync('node_modules/expo-widgets/ios/Widgets/DynamicView.swift', 'utf8');

// The layout is the very string that the release bundle holds, run in the library's own widget runtime.
beforeAll(() => {
  execFileSync(process.execPath, ['node_modules/expo-widgets/scripts/build-bundle.mjs'], {
    env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
  vm.runInContext(readFileSync('node_modules/expo-widgets/bundle/build/ExpoWidgets.bundle', 'utf8'), runtime);
  const [literal] = /(["'`])function\(props,environment\)(?:\\.|(?!\1)[^\\])*\1/.exec(
    releaseBundle('ios').code,
  );
  vm.runInContext(`__expoWidgetLayout = (${vm.runInContext(literal, runtime)})`, runtime);
}, 240_000);

const nodesOf = (node) => [node, ...[node.props.children ?? []].flat().flatMap(nodesOf)];
const wordsOf = (root) =>
  nodesOf(root)
    .map(({ props }) => props.text)
    .filter(Boolean)
    .join('|');
const modifier = (root, type) => root.props.modifiers.find(({ $type }) => $type === type);

async function propsAt(snapshot, time) {
  const updateTimeline = jest.fn();
  createWidget.mockReturnValue({ updateTimeline });
  await createWidgetHost().publish(snapshot);
  return updateTimeline.mock.lastCall[0].findLast(({ date }) => date <= new Date(time)).props;
}

describe.each([
  ['small', 'systemSmall'],
  ['medium', 'systemMedium'],
])('the %s iOS widget', (size, widgetFamily) => {
  test.each(WIDGET_STATES)('$state', async ({ snapshot, at, [size]: words }) => {
    const props = await propsAt(snapshot, at);
    expect(JSON.stringify(props, (_, value) => value ?? null)).not.toContain('null');

    const [light, dark] = ['light', 'dark'].map((colorScheme) =>
      runtime.__expoWidgetRender(props, { widgetFamily, colorScheme }),
    );
    expect([wordsOf(light), wordsOf(dark)]).toEqual([words, words]);
    expect(modifier(light, 'widgetURL').url).toBe(urlFor(words));
    expect(modifier(light, 'containerBackground')).not.toEqual(modifier(dark, 'containerBackground'));
    expect(nodesOf(light).filter(({ type }) => !NATIVE_VIEWS.includes(`case "${type}"`))).toEqual([]);
  });

  test('asks for a refresh when it has no props', () => {
    expect(wordsOf(runtime.__expoWidgetRender({}, { widgetFamily }))).toBe('Open app to refresh');
  });
});
