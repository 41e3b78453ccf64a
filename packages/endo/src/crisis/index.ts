export { helplinesFor, type Helpline } from './helplines';
export { showsRisk } from './showsRisk';
