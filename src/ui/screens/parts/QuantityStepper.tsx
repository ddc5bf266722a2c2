import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { incrementQuantity } from '../../../actions/editPartLine';
import { getPartLineName, MAX_QUANTITY, type PartLine } from '../../../domain/partLine';
import { IconButton } from '../../components/IconButton';
import { Readout } from '../../components/Readout';
import { Row } from '../../components/Row';
import { useAction } from '../../hooks/useAction';
import { useFormatter } from '../../hooks/useFormatter';
import { SIZES, SPACING } from '../../theme/theme';

export function QuantityStepper({ line }: { line: PartLine }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const increment = useAction(incrementQuantity);
  const name = getPartLineName(line);

  return (
    <Row style={styles.stepper}>
      <IconButton
        variant="outlined"
        icon="minus"
        label={t('parts:decrease', { name })}
        isDisabled={line.quantity <= 1}
        onPress={() => increment.run(line, -1)}
      />
      <Readout isCompact value={formatNumber(line.quantity)} style={styles.quantity} />
      <IconButton
        variant="outlined"
        icon="plus"
        label={t('parts:increase', { name })}
        isDisabled={line.quantity + 1 > MAX_QUANTITY}
        onPress={() => increment.run(line, 1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  stepper: { gap: SPACING.xs },
  quantity: { alignItems: 'center', justifyContent: 'center', minWidth: SIZES.primaryTarget, minHeight: SIZES.target },
});
