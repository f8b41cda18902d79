import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { Appearance, Platform, useColorScheme, useWindowDimensions } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { paperTheme } from './libraryThemes';
import { DARK, LIGHT } from './palette';
import { PaletteContext } from './usePalette';
import { RoomContext, roomIn } from './useRoom';

export function Themed({
  appearance,
  children,
}: {
  appearance: 'system' | 'light' | 'dark';
  children: ReactNode;
}): ReactNode {
  const system = useColorScheme();
  const { width, fontScale } = useWindowDimensions();
  const palette = (appearance === 'system' ? system : appearance) === 'dark' ? DARK : LIGHT;

  // The keyboard and the system's pickers follow the override too.
  useEffect(() => {
    if (Platform.OS !== 'web')
      Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  }, [appearance]);
  useEffect(() => void setBackgroundColorAsync(palette.page), [palette]);

  return (
    <PaletteContext value={palette}>
      <RoomContext value={roomIn(width, fontScale)}>
        <PaperProvider theme={paperTheme(palette)}>
          <StatusBar style={palette.isDark ? 'light' : 'dark'} />
          {children}
        </PaperProvider>
      </RoomContext>
    </PaletteContext>
  );
}
