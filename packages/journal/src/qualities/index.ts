export { addDimension, checkDimensionNameIsFree, deleteDimension, editDimension, listDimensions } from './dimensions';
export * from './growth';
export * from './qualities';
