export { NextSetPlates } from './NextSetPlates';
export { openPlateCalculator } from './request';
