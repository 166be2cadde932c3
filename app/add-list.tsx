export { ListCatalogScreen as default } from '@/components/lists/ListCatalogScreen';
