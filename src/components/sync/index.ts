export { SyncLine } from './SyncLine';
export { SyncNotices } from './SyncNotices';
