export {
  keyOf,
  MAX_CHANGES_PER_REQUEST,
  type Change,
  type Refusal,
  type RowKey,
  type SyncedRow,
  type SyncReply,
  type SyncRequest,
} from './protocol';
export { doublingDelay } from './retry';
export { compareVersions } from './versions';
