import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Database } from '../../../database/Database';
import { listDocuments, type ListedDocument } from '../../../database/documents';
import { listNotesAndMessages, type NoteOrMessage } from '../../../database/notes';
import type { TaskId } from '../../../domain/task';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { PagedSection } from '../../components/PagedSection';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useTaskName } from '../../hooks/useTaskName';
import type { ScreenProps } from '../../navigation/routes';
import { DocumentTile } from './DocumentTile';
import { NoteDialog } from './NoteDialog';
import { MessageTile, NoteTile } from './NoteTile';

async function getNotesAndDocuments(
  database: Database,
  taskId: TaskId,
): Promise<{ notes: NoteOrMessage[]; documents: ListedDocument[] }> {
  return { notes: await listNotesAndMessages(database, taskId), documents: await listDocuments(database, taskId) };
}

export function NotesScreen({ route }: ScreenProps<'Notes'>): ReactElement {
  const { taskId } = route.params;
  const { t } = useTranslation();
  const taskName = useTaskName(taskId);
  const query = useDatabaseQuery(['getNotesAndDocuments', taskId], (database) =>
    getNotesAndDocuments(database, taskId),
  );
  const [isWriting, setIsWriting] = useState(false);

  return (
    <Screen
      title={t('notes:title')}
      subtitle={taskName}
      actions={
        <Button variant="primary" icon="note-plus-outline" label={t('notes:add')} onPress={() => setIsWriting(true)} />
      }
    >
      <QueryView query={query}>
        {({ notes, documents }) => (
          <>
            {notes.length + documents.length === 0 && (
              <EmptyState icon="note-text-outline" title={t('notes:empty.title')} message={t('notes:empty.message')} />
            )}
            <PagedSection title={t('notes:notes')} items={notes}>
              {(item) =>
                'body' in item ? <MessageTile key={item.id} message={item} /> : <NoteTile key={item.id} note={item} />
              }
            </PagedSection>
            <PagedSection title={t('notes:documents')} items={documents}>
              {(item) => <DocumentTile key={item.id} document={item} />}
            </PagedSection>
          </>
        )}
      </QueryView>
      {isWriting && <NoteDialog taskId={taskId} onClose={() => setIsWriting(false)} />}
    </Screen>
  );
}
