export { EarningsScreen } from './EarningsScreen';
export { PagedList } from './PagedList';
export { PayHelpButton } from './PayHelpButton';
export { Receipt, type ReceiptLine } from './Receipt';
