export { PhotoScreen as default } from '@/components/journal/PhotoScreen';
