import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { addProduct, scanCode, type ScanResult } from '../../../actions/addPartLine';
import { editPartLine } from '../../../actions/editPartLine';
import { listPartLines } from '../../../database/partLines';
import { getPartLineName, type PartLine } from '../../../domain/partLine';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { PermissionPrompt } from '../../components/PermissionPrompt';
import { Screen } from '../../components/Screen';
import { StatusLabel } from '../../components/StatusLabel';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { UnsavedChangesGuard } from '../../components/UnsavedChangesGuard';
import { useAction } from '../../hooks/useAction';
import { useCameraPermission } from '../../hooks/useCameraPermission';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/routes';
import { PartLineDialog } from '../parts/PartLineDialog';
import { PartLineTile } from '../parts/PartLineTile';
import { ProductTile } from '../parts/ProductTile';
import { Viewfinder } from './Viewfinder';

function mayBeEquipment({ kind, productId, serial }: PartLine): boolean {
  return kind === 'part' && (productId === null || serial !== null);
}

export function ScanScreen({ route, navigation }: ScreenProps<'Scan'>): ReactElement {
  const { taskId } = route.params;
  const { t } = useTranslation();
  const { haptics } = useServices();
  const permission = useCameraPermission();
  const { data: lines = [] } = useDatabaseQuery(['listPartLines', taskId], (database) =>
    listPartLines(database, taskId),
  );
  const [lastScan, setLastScan] = useState<ScanResult | null>(null);
  const [editedLine, setEditedLine] = useState<PartLine | null>(null);
  const [typedCode, setTypedCode] = useState('');

  function showScan(result: ScanResult): void {
    setLastScan(result);
    haptics.playFeedback(result.outcome === 'added' ? 'success' : 'warning');
    if (!('line' in result)) return;
    const name = getPartLineName(result.line);
    AccessibilityInfo.announceForAccessibility(t(`parts:outcome.${result.outcome}`, { name }));
  }
  const scan = useAction(scanCode, { onSuccess: showScan });
  const addChosenProduct = useAction(addProduct, { onSuccess: showScan });
  const edit = useAction(editPartLine);

  const scannedLine = lastScan && 'line' in lastScan ? lines.find(({ id }) => id === lastScan.line.id) : undefined;
  const hasTypedCode = typedCode.trim() !== '';
  const isCameraPaused = editedLine !== null || lastScan?.outcome === 'ambiguous';

  function addScannedCode(text: string): void {
    if (!isCameraPaused) void scan.run(taskId, text);
  }

  async function addTypedCode(): Promise<void> {
    if (!hasTypedCode || scan.isPending) return;
    const response = await scan.run(taskId, typedCode);
    if (response && response.result.outcome !== 'invalidCode') setTypedCode('');
  }

  return (
    <Screen
      title={t('parts:scan.title')}
      subtitle={t('parts:scan.lineCount', { count: lines.length })}
      actions={<Button variant="primary" icon="check" label={t('common:done')} onPress={navigation.goBack} />}
    >
      {permission === 'granted' && <Viewfinder onScan={addScannedCode} />}
      {permission !== null && permission !== 'granted' && <PermissionPrompt message={t('parts:scan.permission')} />}
      {permission === 'granted' && !lastScan && <Text color="secondaryText">{t('parts:scan.hint')}</Text>}
      {lastScan?.outcome === 'invalidCode' && <Notice tone="warning" message={t('parts:scan.invalidCode')} />}
      {scannedLine && (
        <>
          {lastScan?.outcome === 'added' ? (
            <StatusLabel icon="check-circle" color="success" label={t('parts:scan.added')} />
          ) : (
            <StatusLabel icon="information" color="warning" label={t('parts:scan.alreadyListed')} />
          )}
          <PartLineTile key={scannedLine.id} line={scannedLine} onEdit={() => setEditedLine(scannedLine)} />
          {mayBeEquipment(scannedLine) && (
            <Button
              icon="water-boiler"
              label={t('parts:scan.markAsEquipment')}
              onPress={() => edit.run(scannedLine, { kind: 'equipment', quantity: 1 })}
            />
          )}
        </>
      )}
      <TextField
        label={t('parts:scan.codeLabel')}
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="done"
        value={typedCode}
        trailing={
          <IconButton icon="plus" label={t('parts:scan.addCode')} isDisabled={!hasTypedCode} onPress={addTypedCode} />
        }
        onChangeText={setTypedCode}
        onSubmitEditing={addTypedCode}
      />
      <UnsavedChangesGuard hasUnsavedChanges={hasTypedCode} />
      {editedLine && <PartLineDialog line={editedLine} onClose={() => setEditedLine(null)} />}
      {lastScan?.outcome === 'ambiguous' && (
        <Dialog
          title={t('parts:scan.chooseProduct')}
          actions={<Button isLarge label={t('common:cancel')} onPress={() => setLastScan(null)} />}
          onClose={() => setLastScan(null)}
        >
          {lastScan.products.map((product) => (
            <ProductTile
              key={product.id}
              product={product}
              onPress={() => addChosenProduct.run(taskId, product, lastScan.barcode)}
            />
          ))}
        </Dialog>
      )}
    </Screen>
  );
}
