// Runs the Expo CLI with a choice of services: node scripts/expo.mjs SERVICES COMMAND...
import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';

const [services, ...command] = process.argv.slice(2);
const env = { EXPO_NO_TELEMETRY: '1', ...process.env, PAIDMARK_SERVICES: services };

// Only a native build needs the network.
if (!command[0].startsWith('run:')) env.EXPO_OFFLINE ??= '1';

const hasDisplay = process.platform !== 'linux' || env.DISPLAY || env.WAYLAND_DISPLAY;
if (command[0] === 'start' && !hasDisplay) {
  Object.assign(env, { EXPO_UNSTABLE_HEADLESS: '1', BROWSER: 'none' });
  command.push('--localhost');
}

const cli = createRequire(import.meta.url).resolve('expo/bin/cli');
const expo = spawn(process.execPath, [cli, ...command], { env, stdio: 'inherit' });
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => expo.kill(signal));
expo.on('exit', (status) => process.exit(status ?? 1));
