import type { ReactElement, ReactNode } from 'react';
import { Modal, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface KeyboardAvoidingModalProps {
  accessibilityLabel: string;
  /** Called by the Android back button and by the screen reader's escape gesture. */
  onClose: () => void;
  style: StyleProp<ViewStyle>;
  /** They must reserve the bottom inset, which the keyboard covers. */
  children: ReactNode;
}

/** Covers the whole window, system bars included. It is open while it is mounted. */
export function KeyboardAvoidingModal({
  accessibilityLabel,
  onClose,
  style,
  children,
}: KeyboardAvoidingModalProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={accessibilityLabel}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        onAccessibilityEscape={onClose}
        style={style}
      >
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
}
