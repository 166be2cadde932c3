import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Contours } from '@/components/ui/Contours';
import { useFormatter } from '@/hooks/runtime';
import { useWidgetSources } from '@/hooks/widgets';
import { createProgressContent } from '@/widgets/widgetContent';

import { WidgetPreview } from './WidgetPreview';

/** Both sizes of the widget with the user's own progress, announced as one image. */
export function WidgetGallery() {
  const { t } = useTranslation();
  const { joinList } = useFormatter();
  const sources = useWidgetSources();
  const content = useMemo(() => createProgressContent(sources), [sources]);
  return (
    <View
      accessible
      role="img"
      aria-label={joinList([t('widgets.title'), content.accessibilityLabel])}
      className="overflow-hidden rounded-card border border-border bg-surfaceMuted"
    >
      <Contours patternIndex={0} />
      <View className="flex-row flex-wrap justify-center gap-3 p-3.5">
        <WidgetPreview content={content} size="medium" />
        <WidgetPreview content={content} size="small" />
      </View>
    </View>
  );
}
