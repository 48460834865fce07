export { LocationBanner } from './LocationBanner';
export { NotificationsBanner } from './NotificationsBanner';
export { PermissionCheck } from './PermissionCheck';
export { PermissionsScreen } from './PermissionsScreen';
