import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyleHook, SIZES, SPACING } from '../theme/theme';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  help?: string;
  error?: string;
  isRequired?: boolean;
}

/** Puts the label above an input, and its error and help below. */
export function FieldFrame({
  label,
  help,
  error,
  isRequired,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  const styles = useFieldStyles();
  const { t } = useTranslation();
  return (
    <View style={styles.frame}>
      <Row wraps isJustified style={styles.labelRow}>
        <Text variant="fieldLabel" color={error ? 'error' : 'text'}>
          {label}
        </Text>
        {isRequired && (
          <Text variant="label" color="secondaryText">
            {t('common:required')}
          </Text>
        )}
      </Row>
      {children}
      <FieldMessages help={help} error={error} />
    </View>
  );
}

export function FieldMessages({ help, error }: Pick<FieldProps, 'help' | 'error'>): ReactElement {
  return (
    <>
      {!!error && (
        <Row accessible role="alert" aria-live="polite">
          <Icon name="alert-circle" color="error" size={18} />
          <Text variant="caption" color="error">
            {error}
          </Text>
        </Row>
      )}
      {!!help && (
        <Text variant="caption" color="secondaryText">
          {help}
        </Text>
      )}
    </>
  );
}

export const useFieldStyles = createStyleHook((colors) => ({
  frame: { gap: SPACING.xs },
  labelRow: { rowGap: 0 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: SIZES.target,
    borderRadius: SIZES.cornerRadius,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.tile,
  },
  focused: { borderColor: colors.text, outlineColor: colors.text, outlineStyle: 'solid', outlineWidth: 1 },
  invalid: { borderColor: colors.error, outlineColor: colors.error, outlineStyle: 'solid', outlineWidth: 1 },
}));
