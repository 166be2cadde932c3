export { PeakScreen as default } from '@/components/peaks/PeakScreen';
