export { LogDayScreen as default } from '@/components/logDay/LogDayScreen';
