import { Roboto_400Regular } from '@expo-google-fonts/roboto/400Regular';
import { Roboto_500Medium } from '@expo-google-fonts/roboto/500Medium';
import { Roboto_700Bold } from '@expo-google-fonts/roboto/700Bold';
import { Asset } from 'expo-asset';
import { Appearance, TextInput } from 'react-native';
import { emulateLongPressDrag } from './emulateLongPressDrag';
import { keepInputFocus } from './keepInputFocus';
import { reportFontScale } from './reportFontScale';
import './preview.css';

/** Android's system font, which react-native-web's font list already names. Android draws weight 600 as Medium. */
const ROBOTO_ASSETS_BY_WEIGHT = { 400: Roboto_400Regular, 600: Roboto_500Medium, 700: Roboto_700Bold };

/** Supplies a device's font, and the parts of React Native that react-native-web lacks. */
export function prepareBrowser(): void {
  for (const [weight, asset] of Object.entries(ROBOTO_ASSETS_BY_WEIGHT)) {
    document.fonts.add(new FontFace('Roboto', `url("${Asset.fromModule(asset).uri}")`, { weight }));
  }
  Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });
  Appearance.setColorScheme = (scheme) => {
    document.documentElement.style.colorScheme = scheme === 'unspecified' ? 'light dark' : scheme;
  };
  emulateLongPressDrag();
  keepInputFocus();
  reportFontScale();
}
