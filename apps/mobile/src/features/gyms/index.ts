export { UNIT_CHOICES } from './choices';
export { rememberBar } from './commands';
export { GymPicker } from './GymPicker';
export { type Gym, readDefaultGym, readGyms, useDefaultGym, useGyms } from './queries';
