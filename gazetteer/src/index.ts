export { Gazetteer } from './gazetteer.ts';
export { describeSkippedRows, loadAddressPoints } from './load-address-points.ts';
export { AddressFileError } from './read-address-file.ts';
