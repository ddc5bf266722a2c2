import { sortBy } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { listPartLines } from '../../../database/partLines';
import { findSignature } from '../../../database/signatures';
import type { PartLine } from '../../../domain/partLine';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { QueryView } from '../../components/QueryView';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useTaskName } from '../../hooks/useTaskName';
import type { ScreenProps } from '../../navigation/routes';
import { PartLineDialog } from './PartLineDialog';
import { PartLineTile } from './PartLineTile';

export function PartsScreen({ route, navigation }: ScreenProps<'Parts'>): ReactElement {
  const { taskId } = route.params;
  const { t } = useTranslation();
  const taskName = useTaskName(taskId);
  const linesQuery = useDatabaseQuery(['listPartLines', taskId], (database) => listPartLines(database, taskId));
  const { data: signature } = useDatabaseQuery(['findSignature', taskId], (database) =>
    findSignature(database, taskId),
  );
  const [editedLine, setEditedLine] = useState<PartLine | null>(null);

  return (
    <Screen
      title={t('parts:title')}
      subtitle={taskName}
      actions={
        <Row wraps>
          <Button
            isLarge
            fillsRow
            icon="magnify"
            label={t('parts:catalogue.title')}
            onPress={() => navigation.navigate('Catalogue', { taskId })}
          />
          <Button
            fillsRow
            variant="primary"
            icon="barcode-scan"
            label={t('parts:scan.title')}
            onPress={() => navigation.navigate('Scan', { taskId })}
          />
        </Row>
      }
    >
      {signature && <Notice message={t('parts:alreadySigned')} />}
      <QueryView query={linesQuery}>
        {(lines) =>
          lines.length === 0 ? (
            <EmptyState icon="package-variant" title={t('parts:empty.title')} message={t('parts:empty.message')} />
          ) : (
            sortBy(lines, ['kind']).map((line) => (
              <PartLineTile key={line.id} line={line} onEdit={() => setEditedLine(line)} />
            ))
          )
        }
      </QueryView>
      {editedLine && <PartLineDialog line={editedLine} onClose={() => setEditedLine(null)} />}
    </Screen>
  );
}
