import { createWidgetPublisher } from './deviceWidgets.ios';
import { buildLockedContent, buildWidgetContent } from './testing/widgetBuilders';

const mockUpdateTimeline = jest.fn();
const mockCreateWidget = jest.fn((_name: string, _layout: unknown) => ({
  updateTimeline: mockUpdateTimeline,
}));

jest.mock('expo-widgets', () => ({
  createWidget: (name: string, layout: unknown) => mockCreateWidget(name, layout),
}));

test('stores the layout as a string before anything is published', () => {
  createWidgetPublisher();
  expect(mockCreateWidget).toHaveBeenCalledWith('ProgressWidget', expect.any(String));
});

test('publishes the scheduled entry after the current one', async () => {
  const startsAt = Date.now() + 60_000;
  await createWidgetPublisher().publishSnapshot({
    content: buildWidgetContent(),
    scheduledEntry: { startsAt, content: buildLockedContent() },
  });
  expect(mockUpdateTimeline.mock.lastCall[0]).toMatchObject([
    { props: { text: { title: 'Munros' } } },
    { date: new Date(startsAt), props: { text: { title: 'Pro needed' } } },
  ]);
});
