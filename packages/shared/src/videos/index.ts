export { describeFigures, describeLoad, type SetFigures } from './caption';
export { NO_CLIP_FILTER, storedWeightRange, type ClipFilter } from './filter';
export {
  CLIP_EXTENSIONS,
  clipTypeOf,
  formatBytes,
  LOW_STORAGE_BYTES,
  MAX_CLIP_BYTES,
  MAX_THUMBNAIL_BYTES,
  RECORDING_BITS_PER_SECOND,
  UPLOAD_CHUNK_BYTES,
  type ClipType,
} from './limits';
export { typedRangeSchema } from './typed-range';
export {
  formatContentRange,
  newVideoSchema,
  parseContentRange,
  UPLOAD_OFFSET_HEADER,
  videoIdSchema,
  type NewVideo,
  type UploadTarget,
  type ShareLink,
  type Playback,
  type ByteRange,
} from './wire';
