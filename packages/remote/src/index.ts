export * from './remote';
export { RemoteError, type RemoteErrorCode } from './RemoteError';
export type { RemoteOptions } from './transport';
