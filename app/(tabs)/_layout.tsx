export { RiderTabs as default } from '@/src/components/shell';
