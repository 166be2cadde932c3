import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { useAnnouncement } from './useAnnouncement';

interface ErrorTextProps {
  message: string | null | undefined;
  /** Repeats an error that is shown elsewhere, so a screen reader skips it. */
  isDuplicate?: boolean;
}

/** An error beside its field or button. It renders nothing without a `message`. */
export function ErrorText({ message, isDuplicate = false }: ErrorTextProps) {
  useAnnouncement(isDuplicate ? null : message);
  if (!message) return null;
  return (
    <View aria-hidden={isDuplicate} className="flex-row items-center gap-1.5 px-1">
      <Icon icon={CircleAlert} color="danger" size={16} />
      <AppText variant="small" color="danger" className="flex-1">
        {message}
      </AppText>
    </View>
  );
}
