export { PeakSearchScreen as default } from '@/components/peaks/PeakSearchScreen';
