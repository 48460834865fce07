export { EmergencyButton } from './EmergencyButton';
export { EmergencyProvider } from './EmergencyProvider';
export { OpenAlertBanner } from './OpenAlertBanner';
