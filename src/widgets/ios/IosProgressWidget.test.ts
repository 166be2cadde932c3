import { readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

import { PALETTES } from '@/theme/colors';

import { createIosWidgetRenderer, type IosWidgetNode } from '../testing/iosWidgetRuntime';
import { buildLockedContent, buildWidgetContent } from '../testing/widgetBuilders';
import { IosProgressWidget } from './IosProgressWidget';
import { createIosWidgetProps } from './iosWidgetProps';

const ENVIRONMENT = {
  widgetFamily: 'systemSmall',
  colorScheme: 'light',
  widgetRenderingMode: 'fullColor',
  widgetContentMargins: { top: 0, bottom: 0, leading: 0, trailing: 0 },
};

const renderLayout = createIosWidgetRenderer(IosProgressWidget);

const renderWidget = (environment = {}, content = buildWidgetContent()) =>
  renderLayout(createIosWidgetProps(content), { ...ENVIRONMENT, ...environment });

const listTexts = (nodes: IosWidgetNode[]) => nodes.flatMap((node) => node.props.text ?? []);

const listModifiers = (nodes: IosWidgetNode[], type: string) =>
  nodes.flatMap((node) => node.props.modifiers ?? []).filter(({ $type }) => $type === type);

test('the small widget shows the count and the title', () => {
  expect(listTexts(renderWidget())).toEqual(['141', '/282', 'Munros']);
});

test('the medium widget adds the round and the remaining count', () => {
  const nodes = renderWidget({ widgetFamily: 'systemMedium' });
  expect(listTexts(nodes)).toEqual(['ROUND 1', 'Munros', '141', '/282', '141 to go']);
});

test.each(['systemSmall', 'systemMedium'])(
  '%s shows "Pro needed" with no count',
  (widgetFamily) => {
    const nodes = renderWidget({ widgetFamily }, buildLockedContent());
    expect(listTexts(nodes).slice(-2)).toEqual(['Pro needed', 'Tap to find out more']);
  },
);

test.each(['light', 'dark'] as const)('uses the %s surface colour', (colorScheme) => {
  expect(listModifiers(renderWidget({ colorScheme }), 'containerBackground')).toMatchObject([
    { style: { color: PALETTES[colorScheme].surface } },
  ]);
});

test('draws its own background on iOS 16', () => {
  const modifiers = listModifiers(renderWidget({ widgetContentMargins: undefined }), 'background');
  expect(JSON.stringify(modifiers)).toContain(PALETTES.light.surface);
});

test('fades the unfilled mountains on a tinted home screen', () => {
  const modifiers = listModifiers(renderWidget({ widgetRenderingMode: 'accented' }), 'opacity');
  expect(new Set(modifiers.map(({ value }) => value))).toEqual(new Set([1, 0.15]));
});

test('has one accessible label', () => {
  expect(listModifiers(renderWidget(), 'accessibilityLabel')).toMatchObject([
    { label: buildWidgetContent().accessibilityLabel },
  ]);
});

test('opens the link of its content', () => {
  expect(listModifiers(renderWidget(), 'widgetURL')).toMatchObject([
    { url: 'cairnbook://lists/munros' },
  ]);
});

test('draws a placeholder for empty props', () => {
  expect(renderLayout({}, ENVIRONMENT).map(({ type }) => type)).toEqual([
    'ZStackView',
    'ImageView',
  ]);
});

test('uses only views that the extension can draw', () => {
  const packageDirectory = dirname(require.resolve('expo-widgets/package.json'));
  const swiftSource = readFileSync(join(packageDirectory, 'ios/Widgets/DynamicView.swift'), 'utf8');
  for (const { type } of renderWidget({ widgetFamily: 'systemMedium' })) {
    expect(swiftSource).toContain(`case "${type}":`);
  }
});

test.each([0, 0.5, 1])('props at filledFraction %d hold no null', (filledFraction) => {
  const props = createIosWidgetProps(buildWidgetContent({ filledFraction }));
  expect(JSON.stringify(props, (_, value) => value ?? null)).not.toContain('null');
});
