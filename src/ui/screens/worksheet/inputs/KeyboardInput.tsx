import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, type TextInputProps } from 'react-native';

import { formatAnswerText, parseAnswerText } from '../../../../domain/worksheet/answerText';
import type { Widget } from '../../../../domain/worksheet/template';
import { TextField, type TextFieldProps } from '../../../components/TextField';
import { useServices } from '../../../hooks/useServices';
import type { AnswerInputProps } from '../AnswerProps';

const WIDGET_PROPS: Partial<Record<Widget, TextInputProps>> = {
  email: { keyboardType: 'email-address', autoCapitalize: 'none' },
  phone: { keyboardType: 'phone-pad' },
  url: { keyboardType: 'url', autoCapitalize: 'none' },
};

/** The number pads of iOS have no minus. */
const SIGNED_KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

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

  if (type === 'multiline' || type === 'html') return <TextField {...inputProps} multiline scrollEnabled={false} />;

  function getTypeProps(): Partial<TextFieldProps> | undefined {
    if (type === 'text') return widget && WIDGET_PROPS[widget];
    if (type === 'duration') {
      // No number pad has a colon.
      return {
        keyboardType: 'numbers-and-punctuation',
        placeholder: placeholder ?? '0:00',
        unit: unit ?? t('common:hourUnit'),
      };
    }
    return { keyboardType: SIGNED_KEYBOARD_TYPE, unit: widget === 'percentage' ? '%' : unit };
  }

  // A single line is mostly a number, a serial number or a model name, which autocorrection would corrupt.
  return <TextField {...inputProps} autoCorrect={false} returnKeyType="done" {...getTypeProps()} />;
}
