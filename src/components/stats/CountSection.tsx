import { memo, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { CardSlice, RowCard } from '@/components/ui/Card';
import { FullScreenOverlay } from '@/components/ui/FullScreenOverlay';
import { ScreenList } from '@/components/ui/ScreenList';
import { Section } from '@/components/ui/Section';
import { Touchable } from '@/components/ui/Touchable';
import { useFormatter } from '@/hooks/runtime';

import { CountBar, type CountBarProps } from './CountBar';

const PREVIEW_ROW_COUNT = 5;

const CountRow = memo(function CountRow(props: CountBarProps) {
  const { joinList } = useFormatter();
  return (
    <View accessible role="group" aria-label={joinList([props.name, props.value, props.detail])}>
      <CountBar {...props} />
    </View>
  );
});

interface CountSectionProps<Item> {
  title: string;
  items: readonly Item[];
  getKey(item: Item): string;
  describeItem(item: Item): CountBarProps;
  /** Drawn in place of the first rows. The full list is then its text alternative. */
  chart?: ReactElement;
  emptyMessage?: string;
}

/** The first few of `items`, with a button that opens all of them in a virtualised list. */
export function CountSection<Item>({
  title,
  items,
  getKey,
  describeItem,
  chart,
  emptyMessage,
}: CountSectionProps<Item>) {
  const { t } = useTranslation();
  const { joinList } = useFormatter();
  const [isListOpen, setIsListOpen] = useState(false);
  const previewItems = chart ? [] : items.slice(0, PREVIEW_ROW_COUNT);
  const showAllLabel = t('stats.showAll', { number: items.length });

  return (
    <Section title={title}>
      <RowCard>
        {chart}
        {previewItems.map((item) => (
          <CountRow key={getKey(item)} {...describeItem(item)} />
        ))}
        {items.length === 0 && (
          <AppText variant="small" color="textMuted" className="p-3.5">
            {emptyMessage}
          </AppText>
        )}
        {items.length > previewItems.length && (
          <Touchable
            label={joinList([showAllLabel, title])}
            onPress={() => setIsListOpen(true)}
            className="min-h-target justify-center px-3.5 py-3 active:bg-surfaceMuted"
          >
            <AppText variant="control" color="primary" align="center">
              {showAllLabel}
            </AppText>
          </Touchable>
        )}
      </RowCard>
      {isListOpen && (
        <FullScreenOverlay title={title} onClose={() => setIsListOpen(false)}>
          <ScreenList
            data={items}
            keyExtractor={getKey}
            renderItem={({ item, index }) => (
              <CardSlice isFirst={index === 0} isLast={index === items.length - 1}>
                <CountRow {...describeItem(item)} />
              </CardSlice>
            )}
          />
        </FullScreenOverlay>
      )}
    </Section>
  );
}
