import { createRoot } from 'react-dom/client';
import { AppRoot } from '../src/AppRoot';
import { loadBundledDataset } from '../src/services/bundledDataset';
import { deviceStorage } from '../src/services/storage/deviceStorage';
import { simulateFontScale } from './fontScale';
import { showShareDialog } from './shareDialog';

const fontScale = new URLSearchParams(location.search).get('fontScale');
if (fontScale) {
  simulateFontScale(Number(fontScale));
}

createRoot(document.getElementById('root') as HTMLElement).render(
  <AppRoot storage={deviceStorage} shareText={showShareDialog} dataset={loadBundledDataset()} />,
);
