import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { useAnnouncement } from './useAnnouncement';

/** An error beside its field or button. It renders nothing without a `message`. */
export function ErrorText({ message }: { message: string | null | undefined }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View className="flex-row items-center gap-1.5 px-1">
      <Icon icon={CircleAlert} color="danger" size={16} />
      <AppText variant="small" color="danger" className="flex-1">
        {message}
      </AppText>
    </View>
  );
}
