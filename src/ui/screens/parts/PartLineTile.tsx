import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { WithSyncState } from '../../../database/outbox/syncStates';
import { formatTrackingNumbers, getPartLineName, type PartLine } from '../../../domain/partLine';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { StatusLabel, type StatusAppearance } from '../../components/StatusLabel';
import { SyncStateLabel } from '../../components/SyncStateLabel';
import { Text } from '../../components/Text';
import { Tile } from '../../components/Tile';
import { useServices } from '../../hooks/useServices';
import { QuantityStepper } from './QuantityStepper';
import { RemovePartLineButton } from './RemovePartLineButton';

const ROUTE_APPEARANCES = {
  salesOrder: { icon: 'cart-check', color: 'success' },
  note: { icon: 'note-check-outline', color: 'success' },
  none: { icon: 'alert-outline', color: 'warning' },
} satisfies Record<string, StatusAppearance>;

interface PartLineTileProps {
  line: WithSyncState<PartLine>;
  onEdit: () => void;
}

export function PartLineTile({ line, onEdit }: PartLineTileProps): ReactElement {
  const { t } = useTranslation();
  const { translate } = useServices();
  const name = getPartLineName(line);
  const route = line.route ?? 'none';
  const isUnknownPart = line.kind === 'part' && line.productId === null;
  const details = [...(isUnknownPart ? [t('parts:notInCatalogue')] : []), ...formatTrackingNumbers(line, translate)];

  return (
    <Tile>
      <Text variant="heading" numberOfLines={5}>
        {name}
      </Text>
      {details.length > 0 && (
        <Text variant="caption" color="secondaryText">
          {details.join(' · ')}
        </Text>
      )}
      {line.syncState === 'synced' ? (
        <StatusLabel {...ROUTE_APPEARANCES[route]} label={t(`parts:route.${route}`)} />
      ) : (
        <SyncStateLabel syncState={line.syncState} />
      )}
      <Row wraps>
        {line.kind === 'part' ? (
          <QuantityStepper line={line} />
        ) : (
          <StatusLabel icon="water-boiler" color="text" label={t('parts:notBilled')} />
        )}
        <Row style={styles.buttons}>
          <IconButton variant="outlined" icon="pencil-outline" label={t('parts:editLine', { name })} onPress={onEdit} />
          <RemovePartLineButton line={line} />
        </Row>
      </Row>
    </Tile>
  );
}

const styles = StyleSheet.create({ buttons: { marginLeft: 'auto' } });
