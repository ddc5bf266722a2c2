import type { ReactElement } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { editPartLine } from '../../../actions/editPartLine';
import { formatDecimal, parseDecimal } from '../../../domain/parseDecimal';
import { getPartLineName, MAX_QUANTITY, type PartLine } from '../../../domain/partLine';
import { ChoiceGroup } from '../../components/ChoiceGroup';
import { FormDialog } from '../../components/FormDialog';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';

const MAX_TRACKING_NUMBER_LENGTH = 100;

interface PartLineForm extends Pick<PartLine, 'kind'> {
  quantity: string;
  lot: string;
  serial: string;
}

export function PartLineDialog({ line, onClose }: { line: PartLine; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { locale } = useServices();
  const { control, formState, handleSubmit, setError } = useForm<PartLineForm>({
    defaultValues: {
      kind: line.kind,
      quantity: formatDecimal(line.quantity, locale),
      lot: line.lot ?? '',
      serial: line.serial ?? '',
    },
  });
  const kind = useWatch({ control, name: 'kind' });

  const save = useAction(async (services, form: PartLineForm) => {
    const { outcome } = await editPartLine(services, line, {
      kind: form.kind,
      quantity: form.kind === 'equipment' ? 1 : (parseDecimal(form.quantity, locale) ?? 0),
      lot: form.lot.trim() || null,
      serial: form.serial.trim() || null,
    });
    if (outcome === 'saved') onClose();
    else setError('quantity', { message: t('parts:form.invalidQuantity', { maxQuantity: MAX_QUANTITY }) });
  });

  return (
    <FormDialog
      title={t('common:edit')}
      hasUnsavedChanges={formState.isDirty}
      isSaving={formState.isSubmitting}
      onSave={handleSubmit((form) => save.run(form))}
      onClose={onClose}
    >
      <Text variant="heading">{getPartLineName(line)}</Text>
      <Controller
        control={control}
        name="kind"
        render={({ field }) => (
          <ChoiceGroup
            label={t('parts:form.kind')}
            options={(['part', 'equipment'] as const).map((id) => ({ id, name: t(`parts:form.${id}`) }))}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      {kind === 'part' && (
        <Controller
          control={control}
          name="quantity"
          render={({ field, fieldState }) => (
            <TextField
              selectTextOnFocus
              label={t('parts:form.quantity')}
              inputMode="decimal"
              value={field.value}
              error={fieldState.error?.message}
              onChangeText={field.onChange}
            />
          )}
        />
      )}
      {(['serial', 'lot'] as const).map((name) => (
        <Controller
          key={name}
          control={control}
          name={name}
          render={({ field }) => (
            <TextField
              label={t(`parts:form.${name}`)}
              autoCapitalize="characters"
              autoCorrect={false}
              maxLength={MAX_TRACKING_NUMBER_LENGTH}
              value={field.value}
              onChangeText={field.onChange}
            />
          )}
        />
      ))}
    </FormDialog>
  );
}
