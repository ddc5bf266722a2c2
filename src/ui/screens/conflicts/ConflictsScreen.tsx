import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type ConflictChoice, resolveConflicts } from '../../../actions/resolveConflicts';
import { listConflicts } from '../../../database/outbox/fieldEdits';
import type { FieldEdit } from '../../../domain/outbox';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useAction } from '../../hooks/useAction';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import type { ScreenProps } from '../../navigation/routes';
import { ConflictTile } from './ConflictTile';

/** It includes the server's value, so that a choice does not carry over to a value that was not shown. */
function getConflictKey({ entityType, entityId, field, conflict }: FieldEdit): string {
  return JSON.stringify([entityType, entityId, field.key, conflict]);
}

export function ConflictsScreen({ navigation }: ScreenProps<'Conflicts'>): ReactElement {
  const { t } = useTranslation();
  const query = useDatabaseQuery(['listConflicts'], listConflicts);
  const [choices, setChoices] = useState<Record<string, ConflictChoice>>({});
  const conflicts = query.data ?? [];
  const resolutions = conflicts.flatMap((edit) => {
    const choice = choices[getConflictKey(edit)];
    return choice ? { edit, choice } : [];
  });
  const apply = useAction(resolveConflicts, {
    onSuccess() {
      setChoices({});
      if (resolutions.length === conflicts.length) navigation.goBack();
    },
  });

  return (
    <Screen
      title={t('outbox:conflicts.title')}
      actions={
        conflicts.length > 0 && (
          <Button
            variant="primary"
            icon="check"
            label={t('outbox:conflicts.apply')}
            isDisabled={resolutions.length === 0}
            isBusy={apply.isPending}
            onPress={() => apply.run(resolutions)}
          />
        )
      }
    >
      <QueryView query={query}>
        {() =>
          conflicts.length === 0 ? (
            <EmptyState icon="check-all" title={t('outbox:conflicts.empty')} />
          ) : (
            <Text color="secondaryText">{t('outbox:conflicts.introduction')}</Text>
          )
        }
      </QueryView>
      {conflicts.map((edit) => {
        const key = getConflictKey(edit);
        return (
          <ConflictTile
            key={key}
            edit={edit}
            choice={choices[key] ?? null}
            onChoose={(choice) => setChoices({ ...choices, [key]: choice })}
          />
        );
      })}
    </Screen>
  );
}
