import { ClimbedMark } from '@/components/shared/ClimbedMark';
import { PeakSummary } from '@/components/shared/PeakSummary';
import { CardSlice } from '@/components/ui/Card';
import { ScreenList } from '@/components/ui/ScreenList';
import { Touchable } from '@/components/ui/Touchable';
import type { Pin } from '@/domain/map/pins';
import { usePinLabel } from '@/hooks/map/useMarkerLabel';
import { useFormatter } from '@/hooks/runtime';

interface PinListProps {
  pins: readonly Pin[];
  resetKey: string | undefined;
  onPinPress(pin: Pin): void;
}

function PinRow({ pin, onPress }: { pin: Pin; onPress(): void }) {
  const { getRangeName, formatCalendarDate, formatHeight, joinList } = useFormatter();
  const getPinLabel = usePinLabel();
  const { peak, climbedOn } = pin;
  return (
    <Touchable
      label={joinList([
        getPinLabel(pin),
        climbedOn ? null : getRangeName(peak),
        formatHeight(peak.heightM),
      ])}
      onPress={onPress}
      className="min-h-[62px] flex-row items-center gap-3 px-3.5 py-2 active:bg-surfaceMuted"
    >
      <ClimbedMark state={climbedOn ? 'climbed' : 'unclimbed'} />
      <PeakSummary
        peak={peak}
        detail={climbedOn ? formatCalendarDate(climbedOn) : getRangeName(peak)}
        detailColor={climbedOn ? 'primary' : 'textMuted'}
      />
    </Touchable>
  );
}

/** The map's pins as rows, highest peak first. */
export function PinList({ pins, resetKey, onPinPress }: PinListProps) {
  return (
    <ScreenList
      resetKey={resetKey}
      data={pins}
      keyExtractor={(pin) => pin.peak.id}
      renderItem={({ item: pin, index }) => (
        <CardSlice isFirst={index === 0} isLast={index === pins.length - 1}>
          <PinRow pin={pin} onPress={() => onPinPress(pin)} />
        </CardSlice>
      )}
    />
  );
}
