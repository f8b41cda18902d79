import Add01Icon from '@hugeicons/core-free-icons/Add01Icon';
import Alert02Icon from '@hugeicons/core-free-icons/Alert02Icon';
import CrownIcon from '@hugeicons/core-free-icons/CrownIcon';
import RefreshIcon from '@hugeicons/core-free-icons/RefreshIcon';
import StarIcon from '@hugeicons/core-free-icons/StarIcon';
import Tick02Icon from '@hugeicons/core-free-icons/Tick02Icon';

const ICONS = {
  add: Add01Icon,
  alarm: Alert02Icon,
  pro: CrownIcon,
  refresh: RefreshIcon,
  key: StarIcon,
  calm: Tick02Icon,
};

export type AndroidIcon = keyof typeof ICONS;

/** The icon as SVG text, which is how an Android widget takes it. */
export function androidIcon(name: AndroidIcon, colour: string): string {
  const paths = ICONS[name].map(([, { d }]) => `<path d="${d}"/>`).join('');
  const paint = `fill="${name === 'key' ? colour : 'none'}" stroke="${colour}" stroke-width="1.8" stroke-linecap="round" stroke-linejoin="round"`;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24" ${paint}>${paths}</svg>`;
}
