import {StyleSheet, type TextStyle} from 'react-native';

/**
 * Returns a style for each of the theme's `tokens`, so that a component creates none while it
 * renders.
 */
export function createTokenStyles<Name extends string, Value, Style extends TextStyle>(
  tokens: Record<Name, Value>,
  createStyle: (value: Value) => Style,
): Record<Name, Style> {
  const entries = Object.entries<Value>(tokens).map(([name, value]) => [name, createStyle(value)]);
  return StyleSheet.create(Object.fromEntries(entries));
}
