import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { signWorksheet } from '../../../actions/signWorksheet';
import { getTaskWork } from '../../../database/taskWork';
import type { WorkSummary } from '../../../domain/report/workSummary';
import { SignaturePad, type DrawnSignature } from '../../components/drawing/SignaturePad';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import type { ScreenProps } from '../../navigation/routes';
import { SignedWork } from './SignedWork';
import { WorkReview } from './WorkReview';

export function SignOffScreen({ route }: ScreenProps<'SignOff'>): ReactElement {
  const { taskId } = route.params;
  const { t } = useTranslation();
  const services = useServices();
  const showToast = useToast();
  const query = useDatabaseQuery(['getTaskWork', taskId], (database) =>
    getTaskWork(database, taskId, services.clock.getTime()),
  );
  const [reviewedSummary, setReviewedSummary] = useState<WorkSummary>();
  const work = query.data;

  async function acceptSignature(signature: DrawnSignature): Promise<void> {
    const { outcome } = await signWorksheet(services, { taskId, reviewedSummary, ...signature });
    setReviewedSummary(undefined);
    if (outcome === 'signed') services.haptics.playFeedback('success');
    else showToast(t(`signing:refusals.${outcome}`), 'warning');
  }

  if (!work) {
    return (
      <Screen title={t('signing:title')}>
        <QueryView query={query}>{() => null}</QueryView>
      </Screen>
    );
  }
  return (
    <>
      {work.worksheet.signature ? (
        <SignedWork work={work} signatureFile={work.worksheet.signature} />
      ) : (
        <WorkReview work={work} onSign={setReviewedSummary} />
      )}
      {reviewedSummary && (
        <SignaturePad
          title={t('signing:customerSignature')}
          onAccept={acceptSignature}
          onCancel={() => setReviewedSummary(undefined)}
        />
      )}
    </>
  );
}
