import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '../../components/Button';

/** Many fields have a button with the same label, so screen readers also get `fieldLabel`. */
export function FieldButton({ fieldLabel, ...buttonProps }: ButtonProps & { fieldLabel: string }): ReactElement {
  const { t } = useTranslation();
  const accessibilityLabel = t('worksheet:fieldAction', { action: buttonProps.label, label: fieldLabel });
  return <Button {...buttonProps} accessibilityLabel={accessibilityLabel} />;
}
