import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyleHook, MAX_FIXED_FONT_SCALE, SPACING } from '../theme/theme';
import { ActionBar } from './ActionBar';
import { KeyboardAvoidingModal } from './KeyboardAvoidingModal';
import { Text } from './Text';
import { Toast } from './Toast';

const MAX_DIALOG_WIDTH = 560;

interface DialogProps {
  title: string;
  /** The buttons at the bottom. One of them must close the dialog. */
  actions: ReactNode;
  /** Called by the Android back button and by the screen reader's escape gesture. */
  onClose: () => void;
  /** `false` gives the dialog the full height, for content that scrolls by itself. */
  isScrollable?: boolean;
  children: ReactNode;
}

/** A modal panel at the bottom edge, within reach of the thumb. It is open while it is mounted. */
export function Dialog({ title, actions, onClose, isScrollable = true, children }: DialogProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingModal accessibilityLabel={title} onClose={onClose} style={styles.backdrop}>
      <View style={[styles.panel, !isScrollable && styles.fullHeight, { marginTop: insets.top + SPACING.lg }]}>
        <View style={styles.titleBar}>
          <Text role="heading" variant="title" color="headerText" maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
            {title}
          </Text>
        </View>
        {isScrollable ? (
          <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fullHeight}>{children}</View>
        )}
        <Toast showsErrorsOnly />
        <ActionBar>{actions}</ActionBar>
      </View>
    </KeyboardAvoidingModal>
  );
}

const useStyles = createStyleHook((colors) => ({
  backdrop: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', backgroundColor: colors.backdrop },
  panel: { flexShrink: 1, width: '100%', maxWidth: MAX_DIALOG_WIDTH, backgroundColor: colors.background },
  fullHeight: { flex: 1 },
  titleBar: {
    borderTopWidth: 1,
    borderColor: colors.outline,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    backgroundColor: colors.header,
  },
  content: { gap: SPACING.md, padding: SPACING.lg },
}));
