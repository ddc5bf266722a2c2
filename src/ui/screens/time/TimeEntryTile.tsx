import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { WithSyncState } from '../../../database/outbox/syncStates';
import { getLocalDate } from '../../../domain/localDate';
import type { TimeEntry } from '../../../domain/timeEntry';
import { Icon } from '../../components/Icon';
import { Readout } from '../../components/Readout';
import { Row } from '../../components/Row';
import { StatusLabel } from '../../components/StatusLabel';
import { SyncStateLabel } from '../../components/SyncStateLabel';
import { Text } from '../../components/Text';
import { Tile } from '../../components/Tile';
import { useFormatter } from '../../hooks/useFormatter';

interface TimeEntryTileProps {
  entry: WithSyncState<TimeEntry>;
  onPress: () => void;
}

export function TimeEntryTile({ entry, onPress }: TimeEntryTileProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatDateTime, formatHours } = useFormatter();
  const { date, description, hours, isTravel, startedAt } = entry;
  const wasStartedOnDate = startedAt !== null && getLocalDate(startedAt) === date;

  return (
    <Tile onPress={onPress}>
      <Row wraps isJustified>
        <Row>
          <Icon name={isTravel ? 'van-utility' : 'wrench-outline'} />
          <Text variant="heading">{t(isTravel ? 'time:travel' : 'time:work')}</Text>
        </Row>
        <Readout isCompact value={formatHours(hours)} unit={t('common:hourUnit')} />
      </Row>
      {!!description && <Text>{description}</Text>}
      <Text variant="caption" color="secondaryText">
        {wasStartedOnDate ? formatDateTime(startedAt) : formatDate(date)}
      </Text>
      <Row wraps isJustified>
        <SyncStateLabel syncState={entry.syncState} />
        <StatusLabel icon="pencil-outline" color="link" label={t('common:edit')} />
      </Row>
    </Tile>
  );
}
