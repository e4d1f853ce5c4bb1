import { Appearance } from 'react-native';
import { createStore, useStore } from 'zustand';

import { darkPalette, lightPalette, type Palette } from '@/theme/colors';

import { services } from './appServices';

// Read in one place. A browser drops its change event if a render asks first, which would leave half a screen dark.
const systemScheme = createStore(() => ({ colorScheme: Appearance.getColorScheme() }));
Appearance.addChangeListener(({ colorScheme }) => systemScheme.setState({ colorScheme }));

export function usePalette(): Palette {
  const system = useStore(systemScheme).colorScheme;
  const appearance = useStore(services.preferences.state, settings => settings.appearance);
  return (appearance === 'auto' ? system : appearance) === 'dark' ? darkPalette : lightPalette;
}
