import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type {ReactElement} from 'react';
import {StyleSheet, TextInput, View} from 'react-native';
import {colors, radii} from '../../theme';
import {IconButton} from '../IconButton';
import {inputBoxStyle} from './FieldFrame';
import {textInputProps, textInputStyle} from './TextField';

export interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchField({label, ...inputProps}: SearchFieldProps): ReactElement {
  return (
    <View style={[inputBoxStyle, styles.box]}>
      <Search size={20} color={colors.muted} />
      <TextInput
        aria-label={label}
        placeholder={label}
        enterKeyHint="search"
        autoCorrect={false}
        maxLength={100}
        style={textInputStyle}
        {...textInputProps}
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon={X}
          label="Clear search"
          backgroundColor="transparent"
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({box: {paddingRight: 2, borderRadius: radii.pill}});
