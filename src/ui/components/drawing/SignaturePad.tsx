import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { isSignatureDrawn, MAX_SIGNER_NAME_LENGTH, normalizeSignerName } from '../../../domain/drawing/signatureRules';
import type { Stroke } from '../../../domain/drawing/stroke';
import { useAction } from '../../hooks/useAction';
import { createStyleHook, SPACING } from '../../theme/theme';
import { ActionBar } from '../ActionBar';
import { Button } from '../Button';
import { Header } from '../Header';
import { IconButton } from '../IconButton';
import { KeyboardAvoidingModal } from '../KeyboardAvoidingModal';
import { Row } from '../Row';
import { Text } from '../Text';
import { TextField } from '../TextField';
import { Toast } from '../Toast';
import { renderSignature } from './renderDrawing';
import { SignatureArea } from './SignatureArea';

export interface DrawnSignature {
  pngBytes: Uint8Array;
  signerName: string;
}

interface SignaturePadProps {
  title: string;
  /** When it rejects, the pad shows the failure and keeps the signature for another attempt. */
  onAccept: (signature: DrawnSignature) => Promise<unknown>;
  onCancel: () => void;
}

/** Open while mounted. It is a modal, because on a route the swipe-back gesture would interrupt a stroke. */
export function SignaturePad({ title, onAccept, onCancel }: SignaturePadProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  const { t } = useTranslation();
  const [strokes, setStrokes] = useState<Stroke[]>([]);
  const [nameText, setNameText] = useState('');
  const [isConfirmingCancel, setIsConfirmingCancel] = useState(false);
  const signerName = normalizeSignerName(nameText);
  const isDrawn = isSignatureDrawn(strokes);
  const accept = useAction(async (_services, name: string) =>
    onAccept({ pngBytes: renderSignature(strokes), signerName: name }),
  );

  function requestCancel(): void {
    if (accept.isPending) return;
    if (isDrawn || signerName !== null) setIsConfirmingCancel(true);
    else onCancel();
  }

  const nameField = (
    <View style={styles.nameField}>
      <TextField
        label={t('signing:pad.signerName')}
        value={nameText}
        onChangeText={setNameText}
        maxLength={MAX_SIGNER_NAME_LENGTH}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
      />
    </View>
  );

  const actions = isConfirmingCancel ? (
    <ActionBar>
      <Text role="alert" variant="heading">
        {t('signing:pad.discardQuestion')}
      </Text>
      <Row wraps>
        <Button isLarge fillsRow label={t('signing:pad.keep')} onPress={() => setIsConfirmingCancel(false)} />
        <Button isLarge fillsRow variant="danger" label={t('common:discard')} onPress={onCancel} />
      </Row>
    </ActionBar>
  ) : (
    <ActionBar>
      <Row wraps>
        <Button
          isLarge
          fillsRow
          label={t('common:clear')}
          isDisabled={strokes.length === 0 || accept.isPending}
          onPress={() => setStrokes([])}
        />
        <Button
          fillsRow
          variant="primary"
          label={t('signing:pad.accept')}
          isDisabled={!isDrawn || signerName === null}
          isBusy={accept.isPending}
          onPress={() => signerName !== null && accept.run(signerName)}
        />
      </Row>
    </ActionBar>
  );

  return (
    <KeyboardAvoidingModal accessibilityLabel={title} onClose={requestCancel} style={styles.screen}>
      <Header
        title={title}
        leadingButton={<IconButton variant="header" icon="close" label={t('common:cancel')} onPress={requestCancel} />}
      />
      {!isLandscape && nameField}
      <View style={[styles.body, { marginLeft: insets.left, marginRight: insets.right }]}>
        <SignatureArea
          hint={t(isDrawn && signerName === null ? 'signing:refusals.signerNameMissing' : 'signing:pad.hint')}
          strokes={strokes}
          setStrokes={setStrokes}
        />
        {isLandscape && (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            style={styles.sidebar}
            contentContainerStyle={styles.sidebarContent}
          >
            {nameField}
            {actions}
          </ScrollView>
        )}
      </View>
      <Toast showsErrorsOnly />
      {!isLandscape && actions}
    </KeyboardAvoidingModal>
  );
}

const useStyles = createStyleHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1, flexDirection: 'row' },
  nameField: { paddingTop: SPACING.md, paddingHorizontal: SPACING.lg },
  sidebar: { flexGrow: 0, width: '35%' },
  sidebarContent: { flexGrow: 1, justifyContent: 'space-between', gap: SPACING.md },
}));
