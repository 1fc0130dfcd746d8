export { common } from './common';
export { collection } from './collection';
export { editionDetail } from './editionDetail';
