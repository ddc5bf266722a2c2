import NativePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { Modal, Pressable, StyleSheet, Text, View, useColorScheme } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { DateTimePickerProps } from '../platform/DateTimePicker';

/** The colours of an iOS system sheet, which the picker wheel is designed for. */
const SYSTEM_COLORS = {
  light: { background: '#FFFFFF', label: '#000000' },
  dark: { background: '#1C1C1E', label: '#FFFFFF' },
};

/** iOS has no date dialog, so this presents its picker wheel in a bottom sheet. */
export function IosDateTimePicker({
  mode,
  value,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const [selectedValue, setSelectedValue] = useState(value);
  const insets = useSafeAreaInsets();
  const colors = useColorScheme() === 'dark' ? SYSTEM_COLORS.dark : SYSTEM_COLORS.light;

  function renderButton(label: string, fontWeight: '400' | '700', onPress: () => void): ReactElement {
    return (
      <Pressable role="button" onPress={onPress} style={({ pressed }) => [styles.button, pressed && styles.pressed]}>
        <Text style={[styles.label, { color: colors.label, fontWeight }]}>{label}</Text>
      </Pressable>
    );
  }

  return (
    <Modal transparent animationType="fade" supportedOrientations={['portrait', 'landscape']} onRequestClose={onCancel}>
      <Pressable accessible={false} style={styles.backdrop} onPress={onCancel} />
      <View
        style={{
          backgroundColor: colors.background,
          paddingBottom: insets.bottom,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        }}
      >
        <View style={styles.toolbar}>
          {renderButton(cancelLabel, '400', onCancel)}
          {renderButton(confirmLabel, '700', () => onConfirm(selectedValue))}
        </View>
        <NativePicker
          style={styles.picker}
          display="spinner"
          mode={mode}
          value={selectedValue}
          onValueChange={(_event, changedValue) => setSelectedValue(changedValue)}
        />
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: 'rgba(0, 0, 0, 0.4)' },
  toolbar: { flexDirection: 'row', justifyContent: 'space-between' },
  button: { flexShrink: 1, minHeight: 56, justifyContent: 'center', paddingHorizontal: 20 },
  pressed: { opacity: 0.5 },
  label: { fontSize: 18 },
  picker: { alignSelf: 'center' },
});
