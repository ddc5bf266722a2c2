import { compact, round } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { NearbySite } from '../../../domain/map/site';
import { Readout } from '../../components/Readout';
import { Row } from '../../components/Row';
import { StatusLabel } from '../../components/StatusLabel';
import { Text } from '../../components/Text';
import { Tile } from '../../components/Tile';
import { useFormatter } from '../../hooks/useFormatter';
import { useServices } from '../../hooks/useServices';
import { useScheduleFormatter } from '../../task/useScheduleFormatter';

const METERS_PER_UNIT = { kilometerUnit: 1000, mileUnit: 1609.344 };
const LOCALE_WITH_MILES = /-(US|GB)\b/;

export function SiteTile({ site, onPress }: { site: NearbySite; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const { locale } = useServices();
  const { formatNumber } = useFormatter();
  const formatTaskSchedule = useScheduleFormatter();
  const { coordinates, customerName, distanceMeters, plannedStart } = site;
  const unit = LOCALE_WITH_MILES.test(locale) ? 'mileUnit' : 'kilometerUnit';
  const address = compact([site.street, site.city]).join(', ');

  return (
    <Tile onPress={onPress}>
      <Row wraps isJustified>
        <Text variant="fieldLabel">{formatTaskSchedule({ plannedStart, plannedEnd: null })}</Text>
        {site.isDone && <StatusLabel icon="check-circle" color="success" label={t('task:status.done')} />}
        {!coordinates && <StatusLabel icon="map-marker-off-outline" label={t('map:noPosition')} />}
        {distanceMeters !== null && (
          <Readout
            isCompact
            value={formatNumber(round(distanceMeters / METERS_PER_UNIT[unit], 1))}
            unit={t(`map:${unit}`)}
          />
        )}
      </Row>
      <View>
        {!!customerName && <Text variant="heading">{customerName}</Text>}
        <Text>{site.taskName}</Text>
        {address !== '' && (
          <Text variant="caption" color="secondaryText">
            {address}
          </Text>
        )}
      </View>
    </Tile>
  );
}
