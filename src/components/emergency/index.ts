export * from './EmergencyButton';
export * from './OpenAlertBanner';
