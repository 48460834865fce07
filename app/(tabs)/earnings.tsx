export { EarningsScreen as default } from '@/src/components/earnings';
