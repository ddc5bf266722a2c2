import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { reauthenticate } from '../../../actions/reauthenticate';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useAccount } from '../../hooks/useAccount';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/routes';
import { PasswordField } from './PasswordField';
import { PasswordHelpButton } from './PasswordHelpButton';
import { useAuthentication } from './useAuthentication';

export function ReauthenticateScreen({ navigation }: ScreenProps<'Reauthenticate'>): ReactElement {
  const { t } = useTranslation();
  const { demoCredentials } = useServices();
  const account = useAccount();
  // Nobody who tries the demo knows its password.
  const [password, setPassword] = useState(account?.isDemo && demoCredentials ? demoCredentials.password : '');
  const [error, setError] = useState<string>();
  const { runAttempt, isPending, totpDialog } = useAuthentication({
    onRefusal: (_reason, message) => setError(message),
    onSignedIn: () => navigation.isFocused() && navigation.goBack(),
  });

  function submitPassword(): void {
    setError(password === '' ? t('account:missing.password') : undefined);
    if (password !== '' && !isPending) void runAttempt((services) => reauthenticate(services, password));
  }

  return (
    <Screen
      title={t('account:reauthenticate.title')}
      subtitle={account?.login}
      actions={<Button variant="primary" label={t('account:signIn')} isBusy={isPending} onPress={submitPassword} />}
    >
      <Text>{t('settings:interruption.authenticationRequired')}</Text>
      <PasswordField
        autoFocus
        error={error}
        value={password}
        onChangeText={setPassword}
        onSubmitEditing={submitPassword}
      />
      <PasswordHelpButton />
      {totpDialog}
    </Screen>
  );
}
