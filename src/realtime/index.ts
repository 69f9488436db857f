export { subscribeToFrame } from './frame-events';
export { refreshQueries } from './refresh-queries';
export { usePostUpdates } from './use-post-updates';
export { useRequestUpdates } from './use-request-updates';
export { useSocket } from './use-socket';
