export * from './LocationBanner';
export * from './NotificationsBanner';
export * from './PermissionCheck';
export * from './PermissionsScreen';
