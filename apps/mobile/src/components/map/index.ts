export * from './DimensionScreen';
export * from './MapScreen';
