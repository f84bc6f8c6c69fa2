export { Columns } from './Columns';
export { FileProblems } from './FileProblems';
export { PickFiles } from './PickFiles';
