export { WidgetScreen as default } from '@/components/widgets/WidgetScreen';
