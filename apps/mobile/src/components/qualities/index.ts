export * from './AddQualityScreen';
export * from './DimensionDialog';
export * from './QualityScreen';
