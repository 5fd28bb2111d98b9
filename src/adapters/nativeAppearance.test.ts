import AsyncStorage from '@react-native-async-storage/async-storage';
import { Appearance } from 'react-native';
import { useAppearanceStore } from '../stores/appearanceStore';
import { registerNativeAppearance } from './nativeAppearance';

beforeAll(registerNativeAppearance);

it.each([
  ['light', 'light'],
  ['automatic', 'unspecified'],
])('maps the appearance %s to the color scheme %s', (appearance, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  useAppearanceStore.getState().setAppearance(appearance);

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});

it('applies the stored appearance when it is restored', async () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  await AsyncStorage.setItem('appearance', JSON.stringify({ state: { appearance: 'dark' } }));

  await useAppearanceStore.persist.rehydrate();

  expect(setColorScheme).toHaveBeenLastCalledWith('dark');
});
