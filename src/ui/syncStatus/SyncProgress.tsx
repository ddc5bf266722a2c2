import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { StageProgress } from '../../domain/syncStatus';
import { Icon } from '../components/Icon';
import { ProgressBar } from '../components/ProgressBar';
import { ReadoutFrame } from '../components/Readout';
import { Row } from '../components/Row';
import { Text } from '../components/Text';
import { useFormatter } from '../hooks/useFormatter';
import { useSyncStatus } from '../hooks/useSyncStatus';
import { SPACING } from '../theme/theme';

const PULL_STAGES = ['tasks', 'customers', 'templates', 'history', 'attachments', 'products'] as const;

/** Fills one segment, to show that a stage of unknown size has begun. */
const STARTED_FRACTION = 0.05;

function getFraction({ recordCount, totalCount, isComplete }: StageProgress): number {
  if (isComplete) return 1;
  return Math.max(STARTED_FRACTION, totalCount ? Math.min(1, recordCount / totalCount) : 0);
}

/** Shows a bar and a record count for each stage of the pull. */
export function SyncProgress(): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { progress } = useSyncStatus();
  return (
    <ReadoutFrame style={styles.stages}>
      {PULL_STAGES.map((stage) => {
        const stageProgress = progress[stage];
        const label = t(`settings:stage.${stage}`);
        return (
          <View key={stage}>
            <Row isJustified>
              <Text variant="fieldLabel" color="readoutText">
                {label}
              </Text>
              <Row>
                <Text variant="heading" color="readoutText">
                  {stageProgress ? formatNumber(stageProgress.recordCount) : '–'}
                </Text>
                {stageProgress?.isComplete && <Icon name="check-bold" color="readoutText" size={18} />}
              </Row>
            </Row>
            <ProgressBar label={label} fraction={stageProgress ? getFraction(stageProgress) : 0} />
          </View>
        );
      })}
    </ReadoutFrame>
  );
}

const styles = StyleSheet.create({ stages: { gap: SPACING.sm, paddingVertical: SPACING.md } });
