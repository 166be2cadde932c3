import ExternalLink from 'lucide-react-native/icons/external-link';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useFormatter, useServices } from '@/hooks/runtime';
import { showSnackbar } from '@/store/snackbarStore';

interface ExternalLinkRowProps {
  label: string;
  description?: string;
  url: string;
}

/** A row in a RowCard that opens `url` in the browser. */
export function ExternalLinkRow({ label, description, url }: ExternalLinkRowProps) {
  const { t } = useTranslation();
  const { joinList } = useFormatter();
  const { systemLinks } = useServices();
  const showFailure = () => showSnackbar({ message: t('about.linkFailed', { url }) });
  return (
    <Touchable
      role="link"
      label={joinList([label, description])}
      onPress={() => void systemLinks.openUrl(url).catch(showFailure)}
      className="min-h-[52px] flex-row items-center gap-3 px-3.5 py-2.5 active:bg-surfaceMuted"
    >
      <View className="flex-1 gap-0.5">
        <AppText>{label}</AppText>
        {description !== undefined && (
          <AppText variant="caption" color="textMuted">
            {description}
          </AppText>
        )}
      </View>
      <Icon icon={ExternalLink} color="textMuted" size={18} isDirectional />
    </Touchable>
  );
}
