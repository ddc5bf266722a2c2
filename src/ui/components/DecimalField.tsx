import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { SPACING } from '../theme/theme';
import { Text } from './Text';
import { TextField, type TextFieldProps } from './TextField';

/** The number pads of iOS have no minus. */
const SIGNED_KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

interface DecimalFieldProps extends Omit<TextFieldProps, 'trailing'> {
  isSigned?: boolean;
  unit?: string;
}

/** A text field with a keypad for numbers. Its text is for `parseDecimal`. */
export function DecimalField({ isSigned = false, unit, ...textFieldProps }: DecimalFieldProps): ReactElement {
  return (
    <TextField
      autoCorrect={false}
      keyboardType={isSigned ? SIGNED_KEYBOARD_TYPE : 'decimal-pad'}
      returnKeyType="done"
      trailing={
        unit !== undefined && (
          <Text variant="fieldLabel" color="secondaryText" style={styles.unit}>
            {unit}
          </Text>
        )
      }
      {...textFieldProps}
    />
  );
}

const styles = StyleSheet.create({ unit: { paddingRight: SPACING.md } });
