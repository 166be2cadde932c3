export { CsvImportScreen as default } from '@/components/imports/CsvImportScreen';
