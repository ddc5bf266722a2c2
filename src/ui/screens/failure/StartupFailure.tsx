import { useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { NewerDatabaseError } from '../../../database/migrations/migrateDatabase';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { createI18n } from '../../i18n/createI18n';
import { createStyleHook, SPACING } from '../../theme/theme';

/** Replaces the whole app, so it uses neither the services nor the navigator. */
export function StartupFailure({ error }: { error: unknown }): ReactElement {
  const styles = useStyles();
  const [{ t }] = useState(() => createI18n(new Intl.DateTimeFormat().resolvedOptions().locale).i18n);
  const cause = error instanceof NewerDatabaseError ? 'newerDatabase' : 'startupFailure';
  return (
    <>
      <Header title={t('common:appName')} />
      <ScrollView style={styles.body} contentContainerStyle={styles.content}>
        <EmptyState
          icon="database-alert-outline"
          title={t(`common:${cause}.title`)}
          message={t(`common:${cause}.message`)}
        />
      </ScrollView>
    </>
  );
}

const useStyles = createStyleHook((colors) => ({
  body: { backgroundColor: colors.background },
  content: { flexGrow: 1, paddingVertical: SPACING.xl },
}));
