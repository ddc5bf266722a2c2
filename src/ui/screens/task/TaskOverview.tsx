import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { TaskDetails } from '../../../database/taskDetails';
import { isHtmlWithinLimits } from '../../../domain/html/parseHtml';
import { isTaskActionable } from '../../../domain/taskSummary';
import { HtmlView } from '../../components/HtmlView';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { StatusLabel } from '../../components/StatusLabel';
import { Text } from '../../components/Text';
import { Tile } from '../../components/Tile';
import { useAccount } from '../../hooks/useAccount';
import { Collapsible } from './Collapsible';
import { StageButton } from './StageButton';

/** Shows the name, the description and the stage. */
export function TaskOverview({ details: { task, summary } }: { details: TaskDetails }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAccount();
  const editableFields = account && task.removalReason === null ? account.serverProfile.editableTaskFields : [];

  return (
    <Tile>
      <Text role="heading" variant="title">
        {task.name}
      </Text>
      {task.description ? (
        <Collapsible>
          <HtmlView html={task.description} taskId={task.id} />
        </Collapsible>
      ) : (
        <Text color="secondaryText">{t('task:noDescription')}</Text>
      )}
      <Row wraps isJustified>
        {editableFields.includes('stage') && isTaskActionable(summary) ? (
          <StageButton task={task} />
        ) : (
          task.stage && <StatusLabel icon="flag-variant-outline" label={task.stage.name} />
        )}
        {editableFields.includes('description') && isHtmlWithinLimits(task.description ?? '') && (
          <IconButton
            variant="outlined"
            icon="pencil-outline"
            label={t('task:editDescription')}
            onPress={() => navigation.navigate('Description', { taskId: task.id })}
          />
        )}
      </Row>
    </Tile>
  );
}
