import type { ReactNode } from 'react';
import { AppRoot } from './src/AppRoot';
import { loadBundledDataset } from './src/services/bundledDataset';
import { shareWithSystemSheet } from './src/services/share';
import { deviceStorage } from './src/services/storage/deviceStorage';

export function App(): ReactNode {
  return (
    <AppRoot
      storage={deviceStorage}
      shareText={shareWithSystemSheet}
      dataset={loadBundledDataset()}
    />
  );
}
