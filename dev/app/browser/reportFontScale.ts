import { Dimensions } from 'react-native';

/** react-native-web always reports fontScale=1. This reports the root element's data-font-scale after each resize. */
export function reportFontScale(): void {
  Dimensions.addEventListener('change', ({ window }) => {
    window.fontScale = Number(document.documentElement.dataset.fontScale ?? 1);
  });
}
