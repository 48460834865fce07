export * from './CustomerWait';
export * from './ItemChecklist';
export * from './ReportIssueButton';
