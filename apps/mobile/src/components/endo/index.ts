export * from './EndoScreen';
