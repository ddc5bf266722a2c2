import { createContext, use, useCallback, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { useServices } from '../hooks/useServices';
import { ShowToastContext, type ShowToast } from '../hooks/useToast';
import { SPACING } from '../theme/theme';
import { Notice, type Tone } from './Notice';

const TOAST_DURATION_MS = 6000;
const EXPIRING_TONES: Tone[] = ['info', 'success'];

interface ToastState {
  message: string;
  tone: Tone;
  onDismiss: () => void;
}

const ToastContext = createContext<ToastState | null>(null);

/** Holds the current toast above the navigator, so that it outlives the screen that showed it. */
export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const { clock } = useServices();
  const [toast, setToast] = useState<ToastState | null>(null);

  const showToast = useCallback<ShowToast>((message, tone = 'info') => {
    AccessibilityInfo.announceForAccessibility(message);
    setToast({ message, tone, onDismiss: () => setToast(null) });
  }, []);

  useEffect(() => {
    if (toast && EXPIRING_TONES.includes(toast.tone)) return clock.setTimeout(toast.onDismiss, TOAST_DURATION_MS);
  }, [clock, toast]);

  /** Otherwise a message about one task would follow the user to the next. It leaves the touch to its target. */
  function dismissOnTouch(): false {
    if (toast?.tone !== 'error') setToast(null);
    return false;
  }

  return (
    <ShowToastContext value={showToast}>
      <ToastContext value={toast}>
        <View onStartShouldSetResponderCapture={dismissOnTouch} style={styles.root}>
          {children}
        </View>
      </ToastContext>
    </ShowToastContext>
  );
}

/** Shows the current toast. A modal, which covers the screen's toast, repeats it with `showsErrorsOnly`. */
export function Toast({ showsErrorsOnly = false }: { showsErrorsOnly?: boolean }): ReactElement | null {
  const toast = use(ToastContext);
  if (!toast || (showsErrorsOnly && toast.tone !== 'error')) return null;
  return (
    <View style={styles.toast}>
      <Notice {...toast} onDismiss={EXPIRING_TONES.includes(toast.tone) ? undefined : toast.onDismiss} />
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  toast: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
