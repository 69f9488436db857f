export * from './dates';
export { getFirstWeekday, resetLocaleCache } from './locale';
export * from './text';
export * from './times';
