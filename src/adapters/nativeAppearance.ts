import { Appearance } from 'react-native';
import { useAppearanceStore } from '../stores/appearanceStore';

/**
 * Applies the in-app appearance to what the system draws: the keyboard, scroll indicators, sheets
 * and the in-app browser. Call it synchronously at launch, before the stored appearance is restored.
 */
export function registerNativeAppearance(): void {
  useAppearanceStore.subscribe(({ appearance }) =>
    Appearance.setColorScheme(appearance === 'automatic' ? 'unspecified' : appearance),
  );
}
