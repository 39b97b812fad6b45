import { Platform, type TextStyle } from 'react-native';

/** On Android, an input that is not left-aligned captures drags that should scroll the page. */
export function getInputAlignment(textAlign: 'center' | 'right'): TextStyle {
  return Platform.OS === 'android' ? { paddingLeft: 12 } : { textAlign };
}
