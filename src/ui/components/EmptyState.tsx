import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createStyleHook, SIZES, SPACING } from '../theme/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** Says what to do next. */
  message?: string;
  /** Buttons below the message. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.iconFrame}>
        <Icon name={icon} color="secondaryText" size={40} />
      </View>
      <Text role="heading" variant="heading" style={styles.text}>
        {title}
      </Text>
      {message !== undefined && (
        <Text color="secondaryText" style={styles.text}>
          {message}
        </Text>
      )}
      {children}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.md, padding: SPACING.lg },
  iconFrame: {
    padding: SPACING.lg,
    borderRadius: SIZES.cornerRadius,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
  },
  text: { alignSelf: 'stretch', textAlign: 'center' },
}));
