import { Dimensions } from 'react-native';

const SCALED_PROPERTIES = ['font-size', 'line-height'];

/** Stands in for a phone's text size setting, which react-native-web always reports as 1. */
export function simulateFontScale(fontScale: number): void {
  const overrideDimensions = (): void => {
    Dimensions.get('window').fontScale = fontScale;
  };
  overrideDimensions();
  Dimensions.addEventListener('change', overrideDimensions);

  const rules = [...document.styleSheets].flatMap(styleSheet => [...styleSheet.cssRules]);
  for (const { style } of rules.filter(rule => rule instanceof CSSStyleRule)) {
    for (const property of SCALED_PROPERTIES) {
      const value = style.getPropertyValue(property);
      if (value.endsWith('px')) {
        style.setProperty(property, `${parseFloat(value) * fontScale}px`);
      }
    }
  }
}
