import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyleHook, SPACING } from '../theme/theme';
import { Row } from './Row';
import { Text } from './Text';

export function SectionHeading({ title }: { title: string }): ReactElement {
  const styles = useStyles();
  return (
    <Row style={styles.heading}>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      <View style={styles.line} />
    </Row>
  );
}

const useStyles = createStyleHook((colors) => ({
  heading: { marginTop: SPACING.sm },
  line: { flex: 1, height: 1, backgroundColor: colors.divider },
}));
