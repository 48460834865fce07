export * from './SyncLine';
export * from './SyncNotices';
