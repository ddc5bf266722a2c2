import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { WorksheetState } from '../../../domain/worksheet/worksheetState';
import { Button } from '../../components/Button';
import { ProgressBar } from '../../components/ProgressBar';
import { Readout } from '../../components/Readout';
import { Row } from '../../components/Row';
import { useHasLargeText } from '../../theme/theme';

/** A worksheet with fewer questions fits on one screen, and shows no progress. */
const MIN_QUESTION_COUNT = 5;

interface WorksheetActionsProps {
  state: WorksheetState;
  onSign: () => void;
}

export function WorksheetActions({ state, onSign }: WorksheetActionsProps): ReactElement {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();

  const { answeredCount, totalCount } = state.progress;
  const signButton = <Button variant="primary" icon="draw" label={t('worksheet:sign')} onPress={onSign} />;
  if (totalCount < MIN_QUESTION_COUNT) return signButton;

  const progressBar = (
    <ProgressBar
      segmentCount={10}
      fraction={answeredCount / totalCount}
      label={t('worksheet:progress', state.progress)}
    />
  );
  if (hasLargeText) {
    return (
      <>
        {progressBar}
        {signButton}
      </>
    );
  }
  return (
    <Row>
      <Readout isCompact value={`${answeredCount}/${totalCount}`} style={styles.readout}>
        {progressBar}
      </Readout>
      <View style={styles.signButton}>{signButton}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  readout: { alignSelf: 'stretch', justifyContent: 'center', minWidth: 104 },
  signButton: { flex: 1 },
});
