import type { LucideIcon } from 'lucide-react-native';
import FolderOpen from 'lucide-react-native/icons/folder-open';

import { Button } from '@/components/ui/Button';
import { EmptyView } from '@/components/ui/EmptyView';
import { useAnnouncement } from '@/components/ui/useAnnouncement';

interface ImportPromptProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  tone?: 'primary' | 'accent';
  pickLabel: string;
  isPicking: boolean;
  onPick(): void;
}

/** Offers the file picker: at the start, and after an import that gave nothing to review. */
export function ImportPrompt({ pickLabel, isPicking, onPick, ...viewProps }: ImportPromptProps) {
  useAnnouncement(viewProps.title);
  return (
    <EmptyView {...viewProps}>
      <Button label={pickLabel} icon={FolderOpen} isBusy={isPicking} onPress={onPick} />
    </EmptyView>
  );
}
