import type { ReactElement } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Credentials } from '../../../domain/account';
import { Button } from '../../components/Button';
import { PickerField } from '../../components/PickerField';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { TextField, type TextFieldProps } from '../../components/TextField';
import { useServices } from '../../hooks/useServices';
import { DemoButton } from './DemoButton';
import { PasswordField } from './PasswordField';
import { PasswordHelpButton } from './PasswordHelpButton';
import { SignInBanner } from './SignInBanner';
import { useSignInForm } from './useSignInForm';

const IDENTIFIER_INPUT = {
  autoCapitalize: 'none',
  autoCorrect: false,
  enterKeyHint: 'next',
  submitBehavior: 'submit',
} as const;

function useInputProps(
  { control }: UseFormReturn<Credentials>,
  name: keyof Credentials,
): Pick<TextFieldProps, 'ref' | 'value' | 'error' | 'onChangeText'> {
  const { field, fieldState } = useController({ control, name });
  return { ref: field.ref, value: field.value, error: fieldState.error?.message, onChangeText: field.onChange };
}

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const { demoCredentials } = useServices();
  const { form, databaseNames, fillDatabaseName, submitForm, totpDialog } = useSignInForm();
  const serverInput = useInputProps(form, 'serverUrl');
  const databaseInput = useInputProps(form, 'databaseName');
  const loginInput = useInputProps(form, 'login');
  const passwordInput = useInputProps(form, 'password');
  const { isSubmitting } = form.formState;

  return (
    <Screen
      title={t('common:appName')}
      showsTimer={false}
      actions={
        <Row wraps>
          {demoCredentials && <DemoButton credentials={demoCredentials} isDisabled={isSubmitting} />}
          <Button fillsRow variant="primary" label={t('account:signIn')} isBusy={isSubmitting} onPress={submitForm} />
        </Row>
      }
    >
      <SignInBanner />
      <TextField
        {...IDENTIFIER_INPUT}
        {...serverInput}
        label={t('account:server')}
        placeholder={t('account:serverExample')}
        inputMode="url"
        onBlur={fillDatabaseName}
        onSubmitEditing={() => form.setFocus('login')}
      />
      {databaseNames.length > 1 ? (
        <PickerField
          label={t('account:database')}
          error={databaseInput.error}
          options={databaseNames.map((name) => ({ id: name, name }))}
          selectedChoices={databaseInput.value ? [{ id: databaseInput.value, name: databaseInput.value }] : []}
          onChange={([choice]) => databaseInput.onChangeText?.(choice?.name ?? '')}
        />
      ) : (
        <TextField
          {...IDENTIFIER_INPUT}
          {...databaseInput}
          label={t('account:database')}
          placeholder={t('account:databasePlaceholder')}
          onSubmitEditing={() => form.setFocus('login')}
        />
      )}
      <TextField
        {...IDENTIFIER_INPUT}
        {...loginInput}
        label={t('account:login')}
        inputMode="email"
        autoComplete="username"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField {...passwordInput} onSubmitEditing={submitForm} />
      <PasswordHelpButton />
      {totpDialog}
    </Screen>
  );
}
