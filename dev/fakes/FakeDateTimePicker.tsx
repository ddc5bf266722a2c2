import { isValid } from 'date-fns/isValid';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactElement } from 'react';
import { Button, Modal, StyleSheet, TextInput, View } from 'react-native';

import type { DateTimePickerProps } from '../../src/platform/DateTimePicker';

const INPUT_LABELS = { date: 'YYYY-MM-DD', time: 'HH:MM' };

/** A dialog with one text input, labelled with the format that it expects. */
export function FakeDateTimePicker({
  mode,
  value,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const [texts, setTexts] = useState({ date: lightFormat(value, 'yyyy-MM-dd'), time: lightFormat(value, 'HH:mm') });
  const selectedValue = parseISO(`${texts.date}T${texts.time}`);

  return (
    <Modal transparent onRequestClose={onCancel}>
      <View style={styles.backdrop}>
        <View testID="date-time-picker" style={styles.dialog}>
          <TextInput
            autoFocus
            aria-label={INPUT_LABELS[mode]}
            placeholder={INPUT_LABELS[mode]}
            style={styles.input}
            value={texts[mode]}
            onChangeText={(text) => setTexts({ ...texts, [mode]: text })}
          />
          <Button
            color="#333333"
            title={confirmLabel}
            disabled={!isValid(selectedValue)}
            onPress={() => onConfirm(selectedValue)}
            accessibilityLabel={confirmLabel}
          />
          <Button color="#666666" title={cancelLabel} onPress={onCancel} accessibilityLabel={cancelLabel} />
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'center', padding: 32, backgroundColor: 'rgba(0, 0, 0, 0.5)' },
  dialog: { gap: 12, padding: 20, backgroundColor: 'white' },
  input: { minHeight: 48, paddingHorizontal: 12, borderWidth: 1, fontSize: 20 },
});
