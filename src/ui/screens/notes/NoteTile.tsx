import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { deleteNote } from '../../../actions/deleteNote';
import type { WithSyncState } from '../../../database/outbox/syncStates';
import type { Message, Note } from '../../../domain/note';
import type { Timestamp } from '../../../domain/time';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { HtmlView } from '../../components/HtmlView';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { SyncStateLabel } from '../../components/SyncStateLabel';
import { Text } from '../../components/Text';
import { Tile } from '../../components/Tile';
import { useAction } from '../../hooks/useAction';
import { useFormatter } from '../../hooks/useFormatter';
import { useToast } from '../../hooks/useToast';

export function MessageTile({ message }: { message: Message }): ReactElement {
  const { t } = useTranslation();
  return (
    <Tile>
      <AuthorRow authorName={message.authorName ?? t('notes:unknownAuthor')} createdAt={message.createdAt} />
      <HtmlView html={message.body} taskId={message.taskId} />
    </Tile>
  );
}

export function NoteTile({ note }: { note: WithSyncState<Note> }): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useAction(deleteNote, {
    onSuccess({ outcome }) {
      if (outcome === 'alreadySynced') showToast(t('notes:delete.alreadySynced'), 'warning');
    },
  });
  // The other kinds carry parts and answers, which would be lost with the note.
  const isDeletable = note.serverId === null && (note.kind === 'comment' || note.kind === 'incomplete');

  return (
    <Tile>
      <AuthorRow authorName={t('notes:ownAuthor')} createdAt={note.createdAt} />
      <Text selectable>{note.text}</Text>
      <Row isJustified>
        <SyncStateLabel syncState={note.syncState} />
        {isDeletable && (
          <IconButton icon="delete-outline" label={t('notes:delete.button')} onPress={() => setIsConfirming(true)} />
        )}
      </Row>
      {isConfirming && (
        <ConfirmDialog
          title={t('notes:delete.title')}
          message={t('notes:delete.message')}
          confirmLabel={t('common:delete')}
          onConfirm={() => deletion.run(note)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Tile>
  );
}

function AuthorRow({ authorName, createdAt }: { authorName: string; createdAt: Timestamp }): ReactElement {
  const { formatDateTime } = useFormatter();
  return (
    <Row wraps isJustified>
      <Text variant="fieldLabel">{authorName}</Text>
      <Text variant="caption" color="secondaryText">
        {formatDateTime(createdAt)}
      </Text>
    </Row>
  );
}
