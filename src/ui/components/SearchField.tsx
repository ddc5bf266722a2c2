import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

const MAX_SEARCH_LENGTH = 200;

export function SearchField(
  props: TextFieldProps & { value: string; onChangeText: (text: string) => void },
): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={MAX_SEARCH_LENGTH}
      trailing={
        props.value !== '' && (
          <IconButton icon="close" label={t('common:clear')} onPress={() => props.onChangeText('')} />
        )
      }
      {...props}
    />
  );
}
