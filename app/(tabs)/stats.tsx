export { StatisticsScreen as default } from '@/components/stats/StatisticsScreen';
