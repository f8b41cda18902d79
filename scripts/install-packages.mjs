import { execSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

const { dependencies, devDependencies } = JSON.parse(readFileSync('package.json', 'utf8'));
const names = Object.keys({ ...dependencies, ...devDependencies });

if (!names.every((name) => existsSync(`node_modules/${name}/package.json`))) {
  // `npm pack` leaves the lock file out.
  const install = existsSync('package-lock.json') ? 'ci' : 'install';
  execSync(`npm ${install} --include=dev`, { stdio: 'inherit' });
}
