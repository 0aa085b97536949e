export { PlateDiagram } from './PlateDiagram';
export { PlateFace } from './PlateFace';
export { SmallDiagram } from './SmallDiagram';
