import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { WorksheetState } from '../../../domain/worksheet/worksheetState';
import { ProgressBar } from '../../components/ProgressBar';
import { Readout } from '../../components/Readout';

/** A sheet with fewer questions fits on one screen. */
const MIN_QUESTION_COUNT = 5;

export function WorksheetProgress({ state }: { state: WorksheetState }): ReactElement | null {
  const { t } = useTranslation();
  const { answeredCount, totalCount } = state.progress;
  const missingCount = state.missingFields.length;
  if (totalCount < MIN_QUESTION_COUNT) return null;
  return (
    <Readout
      isCompact
      value={`${answeredCount}/${totalCount}`}
      unit={missingCount > 0 ? `· ${t('worksheet:missingCount', { count: missingCount })}` : undefined}
      style={styles.readout}
    >
      <ProgressBar
        segmentCount={10}
        fraction={answeredCount / totalCount}
        label={t('worksheet:progress', state.progress)}
      />
    </Readout>
  );
}

const styles = StyleSheet.create({
  readout: { flexGrow: 1, alignSelf: 'stretch', justifyContent: 'center', minWidth: 128 },
});
