export { eraseLocalVideos } from './clip-files';
export { confirmClipLoss, recordClip, removeClipsOfSets, useClipCounts } from './set-clips';
export { MobileDataRow } from './upload/MobileDataRow';
export { UploadRunner } from './upload/UploadRunner';
