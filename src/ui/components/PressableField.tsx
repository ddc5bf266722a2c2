import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, View } from 'react-native';

import { createStyleHook, SIZES, SPACING } from '../theme/theme';
import { FieldFrame, useFieldStyles, type FieldProps } from './FieldFrame';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface PressableFieldProps extends FieldProps {
  /** Empty while the field has no value. */
  valueText: string;
  placeholder?: string;
  icon: IconName;
  onPress: () => void;
  onClear?: () => void;
}

/** A field that shows its value and opens a picker to change it. */
export function PressableField({
  valueText,
  placeholder,
  icon,
  onPress,
  onClear,
  ...fieldProps
}: PressableFieldProps): ReactElement {
  const styles = useStyles();
  const fieldStyles = useFieldStyles();
  const { t } = useTranslation();
  const { label, error } = fieldProps;
  const hasValue = valueText !== '';
  const shownText = valueText || placeholder || t('common:choose');

  return (
    <FieldFrame {...fieldProps}>
      <View style={[fieldStyles.box, !!error && fieldStyles.invalid]}>
        <Pressable
          role="button"
          aria-label={`${label}, ${shownText}`}
          onPress={() => {
            Keyboard.dismiss();
            onPress();
          }}
          style={({ pressed }) => [styles.button, pressed && styles.pressed]}
        >
          <Icon name={icon} color="secondaryText" />
          <Text color={hasValue ? 'text' : 'placeholder'}>{shownText}</Text>
        </Pressable>
        {onClear && hasValue && <IconButton icon="close" label={t('common:clearField', { label })} onPress={onClear} />}
      </View>
    </FieldFrame>
  );
}

const useStyles = createStyleHook((colors) => ({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: SIZES.target,
    padding: SPACING.md,
  },
  pressed: { backgroundColor: colors.pressed },
}));
