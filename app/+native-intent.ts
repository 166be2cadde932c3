export { routeIncomingUrl as redirectSystemPath } from '@/store/importStore';
