// Everything that needs a large library. It is one module because Metro moves code that two lazy
// chunks share into the first-load bundle. Reach it only through `deferredModule`.
export { shareView } from '@/device/sharing/shareView';

export { loadWeightLine } from '../chart/loadWeightLine';
export { SlidingSheet } from '../share/SlidingSheet';
