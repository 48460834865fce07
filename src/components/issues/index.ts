export { CustomerWait } from './CustomerWait';
export { ItemChecklist } from './ItemChecklist';
export { ReportIssueButton } from './ReportIssueButton';
