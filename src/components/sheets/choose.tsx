import type { Tone } from '@/theme/palette';
import { Group } from '../ui/Card';
import type { Choice } from '../ui/Chip';
import { ChoiceRow } from '../ui/ChoiceRow';
import { Row } from '../ui/Row';
import { Tile } from '../ui/Tile';
import { Sheet } from './Sheet';
import { openSheet } from './sheetStack';

export interface Option<Value> extends Choice<Value> {
  detail?: string;
  tone?: Tone;
}

/** One tap picks an option. With `current`, the options are a setting's values; without it, actions. */
export function choose<Value>(
  title: string,
  options: readonly Option<Value>[],
  current?: Value,
): Promise<Value | undefined> {
  return openSheet<Value>((close) => (
    <Sheet title={title} close={close}>
      <Group role={current === undefined ? 'group' : 'radiogroup'} aria-label={title}>
        {options.map(({ value, label, detail, icon, tone = 'grey' }, at) => {
          const row = {
            title: label,
            detail,
            leading: icon && <Tile icon={icon} tone={tone} />,
            onPress: () => close(value),
          };
          return current === undefined ? (
            <Row key={at} {...row} />
          ) : (
            <ChoiceRow key={at} {...row} role="radio" isOn={value === current} />
          );
        })}
      </Group>
    </Sheet>
  ));
}

export async function offerActions(title: string, actions: readonly Option<() => unknown>[]): Promise<void> {
  (await choose(title, actions))?.();
}
