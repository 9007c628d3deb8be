import { Dimensions } from 'react-native';

/**
 * Stands in for the system's text size, which react-native-web does not have. It scales every
 * style sheet, so it ignores `maxFontSizeMultiplier` and is harsher than a phone.
 */
export function applyTextScale(scale: number): void {
  const rules = [...document.styleSheets].flatMap(sheet => [...sheet.cssRules]);
  for (const { style } of rules.filter(rule => rule instanceof CSSStyleRule)) {
    for (const property of ['font-size', 'line-height']) {
      const value = style.getPropertyValue(property);
      if (value.endsWith('px')) {
        style.setProperty(property, `${parseFloat(value) * scale}px`);
      }
    }
  }
  const setFontScale = (): void => {
    Dimensions.get('window').fontScale = scale;
  };
  setFontScale();
  Dimensions.addEventListener('change', setFontScale);
}
