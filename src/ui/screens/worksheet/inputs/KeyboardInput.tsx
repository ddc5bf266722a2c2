import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';

import { formatAnswerText, parseAnswerText } from '../../../../domain/worksheet/answerText';
import type { Widget } from '../../../../domain/worksheet/template';
import { DecimalField } from '../../../components/DecimalField';
import { TextField, type TextFieldProps } from '../../../components/TextField';
import { useServices } from '../../../hooks/useServices';
import type { AnswerInputProps } from '../AnswerProps';

const WIDGET_PROPS: Partial<Record<Widget, TextInputProps>> = {
  email: { keyboardType: 'email-address', autoCapitalize: 'none' },
  phone: { keyboardType: 'phone-pad' },
  url: { keyboardType: 'url', autoCapitalize: 'none' },
};

export function KeyboardInput({ answer: { field }, draft, fieldProps }: AnswerInputProps): ReactElement {
  const { t } = useTranslation();
  const { locale } = useServices();
  const { type, widget, unit, placeholder } = field;
  const inputProps: TextFieldProps = {
    ...fieldProps,
    placeholder,
    maxLength: field.maxLength,
    value: draft.text ?? formatAnswerText(field, draft.value, locale),
    onChangeText: (text) => draft.changeInput({ text, ...parseAnswerText(field, text, draft.initialValue, locale) }),
    onBlur: draft.endTyping,
  };

  switch (type) {
    case 'text':
      // A short text is mostly a serial number or a model name, which autocorrection would corrupt.
      return <TextField {...inputProps} autoCorrect={false} {...(widget && WIDGET_PROPS[widget])} />;
    case 'multiline':
    case 'html':
      return <TextField {...inputProps} multiline scrollEnabled={false} />;
    case 'duration':
      // No number pad has a colon.
      return (
        <DecimalField
          {...inputProps}
          keyboardType="numbers-and-punctuation"
          placeholder={placeholder ?? '0:00'}
          unit={unit ?? t('common:hourUnit')}
        />
      );
    default:
      return <DecimalField {...inputProps} isSigned unit={widget === 'percentage' ? '%' : unit} />;
  }
}
