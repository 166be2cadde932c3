import type { Camera, Size } from '@/domain/map/camera';
import type { Marker } from '@/domain/map/markers';
import type { WorldPoint } from '@/domain/map/projection';

/** A request to move the map. Each new object moves it once, even to an equal camera. */
export interface CameraMove {
  camera: Camera;
  isAnimated: boolean;
}

/** What the tile map and the outline map have in common. */
export interface MapSurfaceProps {
  size: Size;
  /** The camera that `markers` are laid out for. The map opens at it. */
  camera: Camera;
  cameraMove: CameraMove | null;
  markers: readonly Marker[];
  getMarkerLabel: (marker: Marker) => string;
  onCameraChange: (camera: Camera) => void;
  onMarkerPress: (marker: Marker) => void;
  onMapPress: (point: WorldPoint) => void;
}

/** The platform's own map, which needs a connection. */
export interface TileMapProps extends MapSurfaceProps {
  colorScheme: 'light' | 'dark';
  /** Called when tiles are drawn or, where the platform cannot tell, when the map is ready. */
  onTilesLoad: () => void;
}
