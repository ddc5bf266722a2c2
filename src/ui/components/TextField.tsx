import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { createStyleHook, MAX_FONT_SCALE, SIZES, SPACING, TEXT_STYLES, useColors } from '../theme/theme';
import { FieldFrame, useFieldStyles, type FieldProps } from './FieldFrame';
import { Text } from './Text';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  /** Shown inside the box, after the text, such as an `IconButton`. */
  trailing?: ReactNode;
  unit?: string;
  /** For a `multiline` field that is the main content of its screen. */
  isTall?: boolean;
}

export function TextField({
  label,
  help,
  error,
  isRequired,
  trailing,
  unit,
  isTall,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const fieldStyles = useFieldStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <FieldFrame label={label} help={help} error={error} isRequired={isRequired}>
      <View style={[fieldStyles.box, isFocused && fieldStyles.focused, !!error && fieldStyles.invalid]}>
        <TextInput
          aria-label={label}
          accessibilityHint={error}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.placeholder}
          cursorColor={colors.link}
          style={[styles.input, inputProps.multiline && styles.multiline, isTall && styles.tall]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {unit !== undefined && (
          <Text variant="fieldLabel" color="secondaryText" style={styles.unit}>
            {unit}
          </Text>
        )}
        {trailing}
      </View>
    </FieldFrame>
  );
}

const useStyles = createStyleHook((colors) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.target,
    padding: SPACING.md,
    color: colors.text,
    fontSize: TEXT_STYLES.body.fontSize,
  },
  multiline: { minHeight: 2 * SIZES.primaryTarget, paddingTop: SPACING.md, textAlignVertical: 'top' },
  tall: { minHeight: 5 * SIZES.primaryTarget },
  unit: { paddingRight: SPACING.md },
}));
