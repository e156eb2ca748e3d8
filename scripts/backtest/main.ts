import { loadBundledDataset } from '../../src/services/bundledDataset';
import { formatReport } from './formatReport';

console.log(formatReport(loadBundledDataset()));
