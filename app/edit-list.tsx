export { ListEditorScreen as default } from '@/components/listEditor/ListEditorScreen';
