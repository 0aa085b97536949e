export { placeWeeks } from './destination';
export { filledPart, NO_MAPPING, repeatsAcross, rowsLike, withMapping, withRole } from './grid';
export { maxesOnOffer } from './maxes';
export { isUnconfirmedMatch, namesInUse, type FileName } from './names';
export { setsIn, startReview, withChoices, withUnit, type Review } from './review';
export { settleNames } from './settle';
