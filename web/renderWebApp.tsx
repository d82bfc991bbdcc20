import { createRoot } from 'react-dom/client';
import { App } from '../App';
import type { AppServices } from '../services/AppServices';
import { handleControlKey } from './handleControlKey';
import './index.css';

export function renderWebApp(services: AppServices): void {
  document.addEventListener('keydown', handleControlKey);
  createRoot(document.getElementById('root')!).render(
    <App services={services} />,
  );
}
