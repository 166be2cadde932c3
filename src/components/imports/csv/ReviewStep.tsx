import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DiscardDialog } from '@/components/shared/DiscardDialog';
import { listRowReports } from '@/domain/imports/csv/rowReports';
import type { CsvProposal } from '@/domain/imports/csv/types';
import type { CsvSession } from '@/hooks/importsCsv';

import { ReviewScreen } from '../review/ReviewScreen';
import { RowReports } from './RowReports';
import { UnmappedColumnsBanner } from './UnmappedColumnsBanner';

interface ReviewStepProps {
  session: CsvSession;
  proposal: CsvProposal;
  allowLeaving(): void;
  onBack(): void;
}

/** Going back proposes the days again, so it asks first when ticks or dates were changed. */
export function ReviewStep({ session, proposal, allowLeaving, onBack }: ReviewStepProps) {
  const { t } = useTranslation();
  const [isConfirmingBack, setIsConfirmingBack] = useState(false);
  const { table, choices } = session;
  const reports = useMemo(
    () => listRowReports(table, choices, proposal),
    [table, choices, proposal],
  );
  return (
    <>
      <ReviewScreen
        source="csv"
        fileLabel={session.fileName}
        days={proposal.days}
        allowLeaving={allowLeaving}
        onBack={(hasEdits) => (hasEdits ? setIsConfirmingBack(true) : onBack())}
      >
        <UnmappedColumnsBanner session={session} />
        <RowReports reports={reports} />
      </ReviewScreen>
      {isConfirmingBack && (
        <DiscardDialog
          message={t('imports.review.backMessage')}
          onClose={() => setIsConfirmingBack(false)}
          onConfirm={onBack}
        />
      )}
    </>
  );
}
