export { AppSettingsScreen as default } from '@/components/settings/AppSettingsScreen';
