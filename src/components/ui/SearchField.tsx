import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS } from '@/theme/shape';
import { usePalette } from '@/theme/usePalette';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input } from './Input';
import { Inline, Stack } from './layout';

interface SearchFieldProps {
  label: string;
  value: string;
  onChange(query: string): void;
  autoFocus?: boolean;
}

export function SearchField({ label, value, onChange, autoFocus }: SearchFieldProps): ReactNode {
  const palette = usePalette();
  const [isFocused, setFocused] = useState(false);
  return (
    <Inline
      gap={12}
      style={[
        styles.field,
        { backgroundColor: palette.card, borderColor: isFocused ? palette.brand : palette.card },
      ]}
    >
      <Icon name="search" tone="grey" />
      <Stack fill>
        <Input
          label={label}
          placeholder={label}
          value={value}
          onChangeText={onChange}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          autoFocus={autoFocus}
          autoCorrect={false}
          autoCapitalize="none"
          enterKeyHint="search"
        />
      </Stack>
      {value ? <IconButton isBare icon="close" label="Clear search" onPress={() => onChange('')} /> : null}
    </Inline>
  );
}

const styles = StyleSheet.create({ field: { borderRadius: RADIUS.tile, borderWidth: 2, paddingLeft: 14 } });
