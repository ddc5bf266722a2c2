import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import type { SignInRefusal, SignInResult } from '../../../actions/SignInResult';
import { useAction } from '../../hooks/useAction';
import type { UiServices } from '../../hooks/useServices';
import { TotpDialog } from './TotpDialog';

type Attempt = (services: UiServices) => Promise<SignInResult>;
type TotpChallenge = Extract<SignInResult, { status: 'totpRequired' }>;

interface Authentication {
  runAttempt: (attempt: Attempt) => Promise<unknown>;
  isPending: boolean;
  /** Render it: it asks for the code when the account has two-factor authentication. */
  totpDialog: ReactElement | null;
}

/** Runs a sign-in through its steps. `onRefusal` gets the cause of a refusal and a message for the user. */
export function useAuthentication(callbacks: {
  onRefusal: (reason: SignInRefusal, message: string) => void;
  onSignedIn?: () => void;
}): Authentication {
  const { t } = useTranslation();
  const [challenge, setChallenge] = useState<TotpChallenge | null>(null);
  const [codeError, setCodeError] = useState<string>();
  const { run, isPending } = useAction((services, attempt: Attempt) => attempt(services), {
    onSuccess: handleResult,
    errorMessage: t('account:signInFailed'),
  });

  function handleResult(result: SignInResult): void {
    if (result.status === 'refused') return handleRefusal(result.reason, result.message);
    setCodeError(undefined);
    setChallenge(result.status === 'totpRequired' ? result : null);
    if (result.status === 'signedIn') callbacks.onSignedIn?.();
  }

  function handleRefusal(reason: SignInRefusal, serverMessage?: string): void {
    const message =
      reason === 'server' && serverMessage
        ? t('account:serverMessage', { message: serverMessage })
        : t(`account:refusal.${reason}`);
    if (challenge && (reason === 'invalidCode' || reason === 'unreachable')) return setCodeError(message);
    setChallenge(null);
    callbacks.onRefusal(reason, message);
  }

  return {
    runAttempt(attempt) {
      Keyboard.dismiss();
      return run(attempt);
    },
    isPending,
    totpDialog: challenge && (
      <TotpDialog
        error={codeError}
        isPending={isPending}
        onSubmit={(code) => run(() => challenge.submitCode(code))}
        onCancel={() => setChallenge(null)}
      />
    ),
  };
}
