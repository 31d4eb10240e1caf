// A browser gives no position to a page that is closed.
export { pollingSampler as deviceSampler } from './pollingSampler';
