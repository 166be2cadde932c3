import CircleAlert from 'lucide-react-native/icons/circle-alert';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { RowCard } from '@/components/ui/Card';
import { EmptyView } from '@/components/ui/EmptyView';
import { IconButton } from '@/components/ui/IconButton';
import { LoadingView } from '@/components/ui/LoadingView';
import { MenuRow } from '@/components/ui/MenuRow';
import { ScreenScroll } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { usePlaceSearch } from '@/hooks/placeSearch';
import { useFormatter } from '@/hooks/runtime';
import type { Place } from '@/services/placeSearch/placeSearch';

const MAX_QUERY_LENGTH = 100;
const FAILURE_ICONS = {
  empty: SearchX,
  offline: WifiOff,
  failed: CircleAlert,
  unavailable: MapPinOff,
};

interface SearchFailureProps {
  status: keyof typeof FAILURE_ICONS;
  /** Omitted when there is no query to repeat. */
  onRetry?(): void;
  onClose(): void;
}

function SearchFailure({ status, onRetry, onClose }: SearchFailureProps) {
  const { t } = useTranslation();
  const title = t(`customPeak.search.${status}`);
  useAnnouncement(title);
  return (
    <EmptyView
      icon={FAILURE_ICONS[status]}
      title={title}
      tone={status === 'empty' ? 'primary' : 'accent'}
    >
      {onRetry && (status === 'failed' || status === 'offline') && (
        <Button label={t('common.retry')} onPress={onRetry} />
      )}
      <Button
        label={t('customPeak.search.enterCoordinates')}
        variant="secondary"
        onPress={onClose}
      />
    </EmptyView>
  );
}

interface PlaceResultsProps {
  places: readonly Place[];
  onSelect(place: Place): void;
}

function PlaceResults({ places, onSelect }: PlaceResultsProps) {
  const { t } = useTranslation();
  const { formatCoordinates, joinDetails, joinList } = useFormatter();
  useAnnouncement(t('customPeak.search.resultCount', { count: places.length }));
  return (
    <RowCard>
      {places.map((place, index) => (
        <MenuRow
          key={index}
          icon={MapPin}
          label={joinList([place.name, place.region, place.country])}
          description={joinDetails(formatCoordinates(place))}
          hasChevron={false}
          onPress={() => onSelect(place)}
        />
      ))}
    </RowCard>
  );
}

interface PlaceSearchPanelProps extends Pick<PlaceResultsProps, 'onSelect'> {
  initialQuery: string;
  onClose(): void;
}

/** Finds coordinates by name through the phone's geocoder. It fills the body of a Screen. */
export function PlaceSearchPanel({ initialQuery, onSelect, onClose }: PlaceSearchPanelProps) {
  const { t } = useTranslation();
  const [query, setQuery] = useState(initialQuery);
  const { status, places, submitQuery } = usePlaceSearch();
  const hasQuery = query.trim() !== '';

  function submitSearch() {
    Keyboard.dismiss();
    submitQuery(query);
  }

  function renderStatus() {
    if (status === 'found') return <PlaceResults places={places} onSelect={onSelect} />;
    if (status === 'loading') return <LoadingView />;
    if (status === 'idle') {
      return (
        <EmptyView
          icon={MapPin}
          title={t('customPeak.search.introTitle')}
          message={t('customPeak.search.introMessage')}
        />
      );
    }
    return (
      <SearchFailure
        status={status}
        onRetry={hasQuery ? submitSearch : undefined}
        onClose={onClose}
      />
    );
  }

  return (
    <ScreenScroll>
      <TextField
        label={t('customPeak.search.field')}
        placeholder={t('customPeak.search.field')}
        value={query}
        onChangeText={setQuery}
        onSubmitEditing={submitSearch}
        maxLength={MAX_QUERY_LENGTH}
        autoFocus
        autoCorrect={false}
        returnKeyType="search"
        trailing={
          <View className="-me-3">
            <IconButton
              label={t('common.search')}
              icon={Search}
              variant="plain"
              isDisabled={!hasQuery || status === 'loading'}
              onPress={submitSearch}
            />
          </View>
        }
      />
      {renderStatus()}
    </ScreenScroll>
  );
}
