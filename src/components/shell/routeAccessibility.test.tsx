import { renderApp } from '@/testing/renderApp';

import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import { getMockContext } from 'expo-router/build/testing-library/mock-config';

import { MATTERHORN_ID } from '@/testing/builders';
import { buildCompleteList, buildDayRecord } from '@/testing/recordBuilders';

const ROUND_PARAMETERS = 'listId=adirondack-46&roundNumber=1';
const PHOTO_PATH = 'photos/summit.jpg';
const CONTROL_ROLES = ['button', 'link', 'tab', 'radio', 'checkbox'];

/** A URL for each route file in app/. */
const URLS_BY_ROUTE: Record<string, string> = {
  '(tabs)/index': '/',
  '(tabs)/journal': '/journal',
  '(tabs)/map': '/map',
  '(tabs)/stats': '/stats',
  '+not-found': '/unknown',
  'add-list': '/add-list',
  certificate: `/certificate?${ROUND_PARAMETERS}`,
  certificates: '/certificates',
  'edit-list': '/edit-list',
  'import/csv': '/import/csv',
  'import/gpx': '/import/gpx',
  'lists/[listId]': '/lists/adirondack-46',
  'log-day': '/log-day?dayId=matterhorn-day',
  paywall: '/paywall',
  'peaks/[peakId]': `/peaks/${MATTERHORN_ID}`,
  photo: `/photo?photoPath=${PHOTO_PATH}`,
  'round-complete': `/round-complete?${ROUND_PARAMETERS}`,
  search: '/search',
  'settings/about': '/settings/about',
  'settings/index': '/settings',
  'settings/privacy': '/settings/privacy',
  'settings/subscription': '/settings/subscription',
  'settings/sync': '/settings/sync',
  'settings/widget': '/settings/widget',
  welcome: '/welcome',
};

function openRoute(url: string) {
  return renderApp({
    url,
    isPro: true,
    records: [
      ...buildCompleteList(),
      buildDayRecord({
        id: 'matterhorn-day',
        peakIds: [MATTERHORN_ID],
        companions: ['Companion A'],
        photoPath: PHOTO_PATH,
      }),
    ],
  });
}

/** Finds controls by their handlers, so that one without a role is found too. */
function listPressables() {
  return screen.UNSAFE_root.findAll(
    (element) =>
      typeof element.type === 'string' &&
      // A text input has a click handler, and the platform gives it its role.
      element.props.onChangeText === undefined &&
      Boolean(element.props.onClick ?? element.props.onPress) &&
      !isHiddenFromAccessibility(element),
  ).map(({ props }) => ({
    role: props.role ?? props.accessibilityRole,
    name: props['aria-label'] ?? props.accessibilityLabel,
  }));
}

test('URLS_BY_ROUTE covers every route in app/', () => {
  const routeNames = getMockContext('./app')
    .keys()
    .map((path) => path.replace(/^\.\/|\.tsx?$/g, ''))
    .filter((name) => !/_layout$|^\+native-intent$/.test(name));

  expect(Object.keys(URLS_BY_ROUTE).sort()).toEqual(routeNames.sort());
});

test.each(Object.entries(URLS_BY_ROUTE))(
  'every pressable element on %s has a role and a name',
  async (_, url) => {
    await openRoute(url);

    const pressables = listPressables();
    expect(pressables).not.toHaveLength(0);
    expect(pressables.filter(({ role, name }) => !CONTROL_ROLES.includes(role) || !name)).toEqual(
      [],
    );
  },
);
