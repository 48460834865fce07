export * from './CallCustomerButton';
