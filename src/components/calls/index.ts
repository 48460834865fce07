export { CallCustomerButton } from './CallCustomerButton';
