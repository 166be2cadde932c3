import { advanceTime, applyChange, navigateTo, pressControl, renderApp } from '@/testing/renderApp';

import { screen } from '@testing-library/react-native';

import { TILE_TIMEOUT_MS } from '@/domain/map/mapKind';
import { buildActivationRecords } from '@/testing/recordBuilders';

import { createFakeTileMap } from '../../../dev/tileMap.fake';

const records = buildActivationRecords('adirondack-46');

async function renderWithTileMap({ doTilesLoad = true } = {}) {
  const { services } = await renderApp({
    url: '/map',
    records,
    prepareServices: (fakes) =>
      Object.assign(fakes, { TileMap: createFakeTileMap({ doTilesLoad }) }),
  });
  return services;
}

const getMapTestId = () => screen.getByTestId(/^(tile|outline)-map$/).props.testID;

describe('the choice of map', () => {
  it('keeps the tile map once its tiles load', async () => {
    await renderWithTileMap();
    await advanceTime(TILE_TIMEOUT_MS);
    expect(getMapTestId()).toBe('tile-map');
  });

  it('uses the outline map when the platform has no tile map', async () => {
    await renderApp({ url: '/map', records });
    expect(getMapTestId()).toBe('outline-map');
  });

  it('uses the outline map offline, and says so', async () => {
    const { networkMonitor } = await renderWithTileMap();
    await applyChange(() => networkMonitor.setOnline(false));
    expect(getMapTestId()).toBe('outline-map');
    expect(screen.getByText('Offline map')).toBeOnTheScreen();
  });

  it('uses the outline map with a screen reader on', async () => {
    const { accessibilityMonitor } = await renderWithTileMap();
    await applyChange(() => accessibilityMonitor.setSettings({ isScreenReaderEnabled: true }));
    expect(getMapTestId()).toBe('outline-map');
  });

  it('uses the outline map when no tiles load in time', async () => {
    await renderWithTileMap({ doTilesLoad: false });
    await advanceTime(TILE_TIMEOUT_MS);
    expect(getMapTestId()).toBe('outline-map');
  });

  it('does not time the tiles while the tab is hidden', async () => {
    await renderWithTileMap({ doTilesLoad: false });
    await navigateTo('/journal');
    await advanceTime(TILE_TIMEOUT_MS);
    await navigateTo('/map');
    expect(getMapTestId()).toBe('tile-map');
  });

  it('retries failed tiles on request', async () => {
    await renderWithTileMap({ doTilesLoad: false });
    await advanceTime(TILE_TIMEOUT_MS);
    await pressControl(/Try again/);
    expect(getMapTestId()).toBe('tile-map');
  });

  it('retries failed tiles on a new connection', async () => {
    const { networkMonitor } = await renderWithTileMap({ doTilesLoad: false });
    await advanceTime(TILE_TIMEOUT_MS);
    await applyChange(() => networkMonitor.setOnline(false));
    await applyChange(() => networkMonitor.setOnline(true));
    expect(getMapTestId()).toBe('tile-map');
  });

  it('keeps the selected peak and the zoom when the map changes', async () => {
    const { networkMonitor } = await renderWithTileMap();
    await pressControl('Mount Marcy, not climbed');
    await pressControl('Zoom in');
    const scaleLabel = screen.getByLabelText(/^Scale/).props['aria-label'];
    await applyChange(() => networkMonitor.setOnline(false));
    expect(screen.getByRole('heading', { name: /Mount Marcy/ })).toBeOnTheScreen();
    expect(screen.getByLabelText(scaleLabel)).toBeOnTheScreen();
  });
});
