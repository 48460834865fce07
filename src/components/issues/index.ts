export { CustomerWait } from './CustomerWait';
export { IssueSheet } from './IssueSheet';
export { ItemChecklist } from './ItemChecklist';
export { ReportIssueButton } from './ReportIssueButton';
