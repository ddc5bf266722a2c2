import { useRef, useState, type ReactElement } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { discoverDatabases } from '../../../actions/discoverDatabases';
import { signIn } from '../../../actions/signIn';
import type { SignInRefusal } from '../../../actions/SignInResult';
import type { Credentials } from '../../../domain/account';
import { normalizeServerUrl } from '../../../domain/normalizeServerUrl';
import { useAction } from '../../hooks/useAction';
import { useAuthentication } from './useAuthentication';

/** The field that a refusal is shown beside. Any other refusal concerns the password. */
const REFUSED_FIELDS: Partial<Record<SignInRefusal, keyof Credentials>> = {
  unreachable: 'serverUrl',
  fieldServiceMissing: 'databaseName',
  unknownDatabase: 'databaseName',
};

interface SignInForm {
  form: UseFormReturn<Credentials>;
  /** The databases that the server revealed. */
  databaseNames: string[];
  fillDatabaseName: () => Promise<void>;
  submitForm: () => void;
  totpDialog: ReactElement | null;
}

export function useSignInForm(): SignInForm {
  const { t } = useTranslation();
  const form = useForm<Credentials>({ defaultValues: { serverUrl: '', databaseName: '', login: '', password: '' } });
  const [databaseNames, setDatabaseNames] = useState<string[]>([]);
  const filledNameRef = useRef('');
  const discover = useAction(discoverDatabases, { errorMessage: t('account:refusal.unreachable') });
  const { runAttempt, totpDialog } = useAuthentication({
    onRefusal(reason, message) {
      // An unreachable server also leaves the database empty, and then the connection is the cause to name.
      const isDatabaseMissing = reason !== 'unreachable' && form.getValues('databaseName').trim() === '';
      if (isDatabaseMissing) showError('databaseName', t('account:missing.databaseName'));
      else showError(REFUSED_FIELDS[reason] ?? 'password', message);
    },
  });

  function showError(fieldName: keyof Credentials, message: string): void {
    form.setError(fieldName, { message }, { shouldFocus: true });
  }

  /** Fills in the database of a pasted link, or the server's only one. It never replaces a typed name. */
  async function fillDatabaseName(): Promise<void> {
    const serverText = form.getValues('serverUrl');
    const address = normalizeServerUrl(serverText);
    if (address.status !== 'valid') return;
    const names = address.databaseName
      ? [address.databaseName]
      : ((await discover.run(address.serverUrl))?.result ?? []);
    if (form.getValues('serverUrl') !== serverText) return;

    setDatabaseNames(names);
    if (!['', filledNameRef.current].includes(form.getValues('databaseName'))) return;
    filledNameRef.current = names.length === 1 ? (names[0] ?? '') : '';
    form.setValue('databaseName', filledNameRef.current);
  }

  async function submitCredentials({ serverUrl, login, password }: Credentials): Promise<unknown> {
    const address = normalizeServerUrl(serverUrl);
    if (address.status !== 'valid') return showError('serverUrl', t(`account:serverUrl.${address.status}`));
    if (login.trim() === '') return showError('login', t('account:missing.login'));
    if (password === '') return showError('password', t('account:missing.password'));
    if (form.getValues('databaseName') === '') await fillDatabaseName();

    const databaseName = form.getValues('databaseName').trim();
    const credentials = { serverUrl: address.serverUrl, databaseName, login: login.trim(), password };
    return runAttempt((services) => signIn(services, credentials));
  }

  return {
    form,
    databaseNames,
    fillDatabaseName,
    submitForm() {
      if (!form.formState.isSubmitting) void form.handleSubmit(submitCredentials)();
    },
    totpDialog,
  };
}
