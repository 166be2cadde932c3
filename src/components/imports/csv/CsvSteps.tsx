import { useState } from 'react';

import { type CsvFile, useCsvSession } from '@/hooks/importsCsv';

import { ColumnsStep } from './ColumnsStep';
import { DoubtfulRowsStep } from './DoubtfulRowsStep';
import { ReviewStep } from './ReviewStep';

/** Columns, then doubtful rows if there are any, then the review. */
export function CsvSteps({ csvFile, allowLeaving }: { csvFile: CsvFile; allowLeaving(): void }) {
  const session = useCsvSession(csvFile);
  const [step, setStep] = useState<'columns' | 'rows' | 'review'>('columns');
  const { proposal, isProposing, canUndoChoice } = session;
  const hasRowsStep = canUndoChoice || Boolean(proposal?.doubtfulRows.length);

  if (step === 'columns' || !proposal) {
    return (
      <ColumnsStep session={session} onContinue={() => setStep(hasRowsStep ? 'rows' : 'review')} />
    );
  }
  if (step === 'rows' || isProposing) {
    return (
      <DoubtfulRowsStep
        session={session}
        rows={proposal.doubtfulRows}
        onBack={() => setStep('columns')}
        onContinue={() => setStep('review')}
      />
    );
  }
  return (
    <ReviewStep
      session={session}
      proposal={proposal}
      allowLeaving={allowLeaving}
      onBack={() => setStep(hasRowsStep ? 'rows' : 'columns')}
    />
  );
}
