import { AppRegistry } from 'react-native';
import { registerWidgetTaskHandler } from 'react-native-android-widget';

import type { WidgetContent } from '@/domain/widgetSnapshot';
import type { KeyValueStorage } from '@/services/keyValueStorage';
import { PALETTES } from '@/theme/colors';

import { createFakeKeyValueStorage } from '../../../dev/keyValueStorage.fake';
import { buildLockedContent, buildWidgetContent } from '../testing/widgetBuilders';
import {
  createAndroidWidgetPublisher,
  createWidgetTaskHandler,
  WIDGET_STORAGE_KEY,
} from './androidWidgets';

interface WidgetTree {
  props: { text?: string; svgString?: string };
  children: WidgetTree[];
}

const mockDrawnWidgets = new Map<string, { light: WidgetTree; dark: WidgetTree }>();

// Replaces only the native module, so the library's own builder produces the trees.
jest.mock('react-native-android-widget/lib/commonjs/AndroidWidget', () => ({
  AndroidWidget: {
    getWidgetInfo: async (widgetName: string) => [
      { widgetName, widgetId: 1, width: widgetName.startsWith('Small') ? 150 : 320, height: 150 },
    ],
    drawWidgetById: (trees: { light: WidgetTree; dark: WidgetTree }, widgetName: string) =>
      mockDrawnWidgets.set(widgetName, trees),
  },
}));

beforeEach(() => mockDrawnWidgets.clear());

function getTree(widgetName: string, scheme: 'light' | 'dark' = 'light'): WidgetTree {
  const trees = mockDrawnWidgets.get(widgetName);
  if (!trees) throw new Error(`widgetName ${widgetName} was not drawn`);
  return trees[scheme];
}

const listTexts = ({ props, children }: WidgetTree): string[] => [
  ...(props.text ? [props.text] : []),
  ...children.flatMap(listTexts),
];

const getSvg = (tree: WidgetTree) => tree.children.at(-1)?.props.svgString;

async function publishContent(content: WidgetContent, storage = createFakeKeyValueStorage()) {
  await createAndroidWidgetPublisher(storage).publishSnapshot({ content, scheduledEntry: null });
}

/** Runs the headless task as the launcher does when it adds a small widget. */
async function addWidget(storage: KeyValueStorage) {
  const registerTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();
  registerWidgetTaskHandler(createWidgetTaskHandler(storage));
  const runTask = registerTask.mock.lastCall?.[1]();
  await runTask?.({ widgetAction: 'WIDGET_ADDED', widgetName: 'Added', width: 150, height: 150 });
}

test('the small widget shows the count and the title', async () => {
  await publishContent(buildWidgetContent());
  expect(listTexts(getTree('SmallProgressWidget'))).toEqual(['141', '/282', 'Munros']);
});

test('the medium widget adds the round and the remaining count', async () => {
  await publishContent(buildWidgetContent());
  const expectedTexts = ['ROUND 1', 'Munros', '141', '/282', '141 to go'];
  expect(listTexts(getTree('MediumProgressWidget'))).toEqual(expectedTexts);
});

test.each(['SmallProgressWidget', 'MediumProgressWidget'])(
  '%s shows "Pro needed" with no count',
  async (widgetName) => {
    await publishContent(buildLockedContent());
    const expectedTexts = ['Pro needed', 'Tap to find out more'];
    expect(listTexts(getTree(widgetName)).slice(-2)).toEqual(expectedTexts);
  },
);

test.each(['light', 'dark'] as const)('draws a %s tree', async (scheme) => {
  await publishContent(buildWidgetContent());
  expect(getTree('SmallProgressWidget', scheme).props).toMatchObject({
    backgroundColor: PALETTES[scheme].surface,
  });
});

test('the root has the accessible label and opens the link', async () => {
  const content = buildWidgetContent();
  await publishContent(content);
  expect(getTree('SmallProgressWidget').props).toMatchObject({
    accessibilityLabel: content.accessibilityLabel,
    clickAction: 'OPEN_URI',
    clickActionData: { uri: content.url },
  });
});

test.each([
  ['ltr', 0],
  ['rtl', 270],
] as const)('fills the skyline from the start edge in %s', async (direction, expectedX) => {
  await publishContent(buildWidgetContent({ direction, filledFraction: 0.25 }));
  const expectedClip = `<rect x="${expectedX}" y="0" width="90"`;
  expect(getSvg(getTree('SmallProgressWidget'))).toContain(expectedClip);
});

test('a widget added later draws the stored content', async () => {
  const storage = createFakeKeyValueStorage();
  await publishContent(buildWidgetContent(), storage);
  await addWidget(storage);
  expect(getTree('Added')).toEqual(getTree('SmallProgressWidget'));
});

test('a widget added before the first launch shows the app name', async () => {
  await addWidget(createFakeKeyValueStorage());
  expect(listTexts(getTree('Added'))).toEqual(['Cairnbook']);
});

test('stored content in another format is ignored', async () => {
  const storage = createFakeKeyValueStorage();
  await storage.setItem(WIDGET_STORAGE_KEY, '{"title":"Munros"}');
  await addWidget(storage);
  expect(listTexts(getTree('Added'))).toEqual(['Cairnbook']);
});
