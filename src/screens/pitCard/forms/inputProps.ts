import type {TextInputProps} from 'react-native';

/** For plates, part numbers and licence numbers. */
export const IDENTIFIER_INPUT_PROPS = {
  autoCapitalize: 'characters',
  autoCorrect: false,
} satisfies TextInputProps;
