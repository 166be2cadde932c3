import type { ImageRequireSource } from 'react-native';

import type { Marker, PinSize } from '@/domain/map/markers';

type ImagePair = Record<'climbed' | 'unclimbed', ImageRequireSource>;

// scripts/map/buildMarkers.ts draws these files.
const PIN_IMAGES: Record<PinSize, ImagePair> = {
  small: {
    climbed: require('@assets/map/markers/pin-small-climbed.png'),
    unclimbed: require('@assets/map/markers/pin-small-unclimbed.png'),
  },
  medium: {
    climbed: require('@assets/map/markers/pin-medium-climbed.png'),
    unclimbed: require('@assets/map/markers/pin-medium-unclimbed.png'),
  },
  large: {
    climbed: require('@assets/map/markers/pin-large-climbed.png'),
    unclimbed: require('@assets/map/markers/pin-large-unclimbed.png'),
  },
  selected: {
    climbed: require('@assets/map/markers/pin-selected-climbed.png'),
    unclimbed: require('@assets/map/markers/pin-selected-unclimbed.png'),
  },
};

/** An image cannot hold an arbitrary count, so a badge shows a lower bound, such as "20+". */
const CLUSTER_IMAGES: (ImagePair & { minCount: number })[] = [
  {
    minCount: 500,
    climbed: require('@assets/map/markers/cluster-500-climbed.png'),
    unclimbed: require('@assets/map/markers/cluster-500-unclimbed.png'),
  },
  {
    minCount: 200,
    climbed: require('@assets/map/markers/cluster-200-climbed.png'),
    unclimbed: require('@assets/map/markers/cluster-200-unclimbed.png'),
  },
  {
    minCount: 100,
    climbed: require('@assets/map/markers/cluster-100-climbed.png'),
    unclimbed: require('@assets/map/markers/cluster-100-unclimbed.png'),
  },
  {
    minCount: 50,
    climbed: require('@assets/map/markers/cluster-50-climbed.png'),
    unclimbed: require('@assets/map/markers/cluster-50-unclimbed.png'),
  },
  {
    minCount: 20,
    climbed: require('@assets/map/markers/cluster-20-climbed.png'),
    unclimbed: require('@assets/map/markers/cluster-20-unclimbed.png'),
  },
  {
    minCount: 10,
    climbed: require('@assets/map/markers/cluster-10-climbed.png'),
    unclimbed: require('@assets/map/markers/cluster-10-unclimbed.png'),
  },
  {
    minCount: 5,
    climbed: require('@assets/map/markers/cluster-5-climbed.png'),
    unclimbed: require('@assets/map/markers/cluster-5-unclimbed.png'),
  },
  {
    minCount: 3,
    climbed: require('@assets/map/markers/cluster-3-climbed.png'),
    unclimbed: require('@assets/map/markers/cluster-3-unclimbed.png'),
  },
];

export function getMarkerImage(marker: Marker): ImageRequireSource | undefined {
  if (marker.kind === 'pin') {
    return PIN_IMAGES[marker.size][marker.pin.climbedOn === null ? 'unclimbed' : 'climbed'];
  }
  const pinCount = marker.cluster.pins.length;
  const images = CLUSTER_IMAGES.find(({ minCount }) => pinCount >= minCount);
  return images?.[marker.climbedCount === pinCount ? 'climbed' : 'unclimbed'];
}
