import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';

interface SummaryCardProps {
  fileLabel: string | undefined;
  title: string;
  message: string;
}

/** The card at the top of each step of an import. */
export function SummaryCard({ fileLabel, title, message }: SummaryCardProps) {
  return (
    <Card contourPatternIndex={2} className="gap-1 p-4">
      <AppText variant="label" color="textMuted" numberOfLines={2}>
        {fileLabel}
      </AppText>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      <AppText variant="small" color="textMuted">
        {message}
      </AppText>
    </Card>
  );
}
