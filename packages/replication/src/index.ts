export { createReplicator, type Replicator, type SyncStatus } from './replicator';
