import { Dimensions } from 'react-native';

/**
 * Imitates a phone's text size setting. Chromium applies `text-size-adjust` only in its mobile device mode. Unlike a
 * phone, it ignores `maxFontSizeMultiplier`.
 */
export function applyFontScale(fontScale: number): void {
  const style = document.createElement('style');
  style.textContent = `
    body, input, textarea, button { text-size-adjust: ${fontScale * 100}%; }
    [style*="material-community"] { text-size-adjust: 100%; }`;
  document.head.append(style);

  Dimensions.get('window').fontScale = fontScale;
  Dimensions.addEventListener('change', (dimensions) => {
    dimensions.window.fontScale = fontScale;
  });
}
