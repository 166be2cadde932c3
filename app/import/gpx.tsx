export { GpxImportScreen as default } from '@/components/imports/GpxImportScreen';
