export * from './EditSceneScreen';
export * from './PathsBeingTried';
export * from './SceneScreen';
export * from './ScenesView';
export { OUTCOMES } from './steps';
