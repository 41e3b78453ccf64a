export * from './EditMomentScreen';
export * from './QuickCapture';
export * from './ReflectScreen';
