export { ListDetailScreen as default } from '@/components/lists/ListDetailScreen';
