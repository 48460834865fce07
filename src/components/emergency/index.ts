export * from './EmergencyButton';
export * from './EmergencyProvider';
export * from './OpenAlertBanner';
