export { common } from './common';
export { collection } from './collection';
export { editionDetail } from './editionDetail';
export { ads } from './ads';
export { paywall } from './paywall';
export { search } from './search';
export { titleDetail } from './titleDetail';
