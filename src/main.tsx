import { setupIonicReact } from '@ionic/react';
import { createRoot } from 'react-dom/client';
// Before the components, whose styles build on it.
import './ui/theme.css';
import { App } from './App';
import { surviveTranslation } from './lib/platform/translation';

setupIonicReact({
  animated: !matchMedia('(prefers-reduced-motion: reduce)').matches,
  // These serve Ionic's own inputs, which the app does not use.
  inputShims: false,
});

surviveTranslation();
createRoot(document.getElementById('root') as HTMLElement).render(<App />);
