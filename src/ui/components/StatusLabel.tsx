import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING, type ColorName } from '../theme/theme';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

export interface StatusAppearance {
  icon: IconName;
  color?: ColorName;
}

/** A status as an icon and a word, so that it never depends on colour alone. */
export function StatusLabel({
  icon,
  label,
  color = 'secondaryText',
}: StatusAppearance & { label: string }): ReactElement {
  return (
    <Row style={styles.status}>
      <Icon name={icon} color={color} size={18} />
      <Text variant="label" color={color}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ status: { flexShrink: 1, gap: SPACING.xs } });
