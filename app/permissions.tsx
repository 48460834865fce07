export { PermissionsScreen as default } from '@/src/components/permissions';
