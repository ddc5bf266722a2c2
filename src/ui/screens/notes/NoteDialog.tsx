import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { addNote } from '../../../actions/addNote';
import { MAX_NOTE_LENGTH } from '../../../domain/note';
import type { TaskId } from '../../../domain/task';
import { FormDialog } from '../../components/FormDialog';
import { TextField } from '../../components/TextField';
import { useAction } from '../../hooks/useAction';

export function NoteDialog({ taskId, onClose }: { taskId: TaskId; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();
  const save = useAction(addNote, {
    onSuccess({ outcome }) {
      if (outcome === 'saved') onClose();
      else setError(t(`notes:refusals.${outcome}`, { maxLength: MAX_NOTE_LENGTH }));
    },
  });

  function changeText(newText: string): void {
    setText(newText);
    setError(undefined);
  }

  return (
    <FormDialog
      title={t('notes:add')}
      hasUnsavedChanges={text.trim() !== ''}
      isSaving={save.isPending}
      onSave={() => save.run(taskId, text)}
      onClose={onClose}
    >
      <TextField
        autoFocus
        multiline
        label={t('notes:textLabel')}
        help={t('notes:internalOnly')}
        error={error}
        value={text}
        onChangeText={changeText}
      />
    </FormDialog>
  );
}
