export { RoundCompleteScreen as default } from '@/components/certificates/RoundCompleteScreen';
