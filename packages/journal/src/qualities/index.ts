export { addDimension, checkDimensionDraft, deleteDimension, editDimension, listDimensions } from './dimensions';
export * from './growth';
export * from './qualities';
