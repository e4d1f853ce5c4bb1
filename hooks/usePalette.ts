import { useColorScheme } from 'react-native';
import { useStore } from 'zustand';

import { darkPalette, lightPalette, type Palette } from '@/theme/colors';

import { services } from './appServices';

export function usePalette(): Palette {
  const system = useColorScheme();
  const appearance = useStore(services.preferences.state, settings => settings.appearance);
  return (appearance === 'auto' ? system : appearance) === 'dark' ? darkPalette : lightPalette;
}
