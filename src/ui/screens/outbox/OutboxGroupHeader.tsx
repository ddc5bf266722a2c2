import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { OutboxGroup } from '../../../database/outbox/listOutboxGroups';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { StatusLabel } from '../../components/StatusLabel';
import { Text } from '../../components/Text';
import { ExportButton } from '../../outbox/ExportButton';
import { createStyleHook, SIZES, SPACING } from '../../theme/theme';

export function OutboxGroupHeader({ group: { task, operations } }: { group: OutboxGroup }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();

  return (
    <View style={styles.header}>
      <Row wraps>
        <Pressable
          role="button"
          onPress={() => navigation.navigate('Task', { taskId: task.id })}
          style={({ pressed }) => [styles.names, pressed && styles.pressed]}
        >
          <Row>
            <Text variant="heading">{task.customerName ?? task.name}</Text>
            <Icon name="chevron-right" color="outline" size={20} />
          </Row>
          {task.customerName !== null && (
            <Text variant="caption" color="secondaryText">
              {task.name}
            </Text>
          )}
        </Pressable>
        <ExportButton variant="plain" taskIds={[task.id]} />
      </Row>
      {task.removalReason && (
        <StatusLabel icon="account-off-outline" color="warning" label={t(`outbox:removed.${task.removalReason}`)} />
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  header: { gap: SPACING.xs },
  names: { flexGrow: 1, flexBasis: '40%', justifyContent: 'center', minHeight: SIZES.target },
  pressed: { backgroundColor: colors.pressed },
}));
