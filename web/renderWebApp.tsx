import { createRoot } from 'react-dom/client';
import { App } from '../App';
import type { AppServices } from '../services/AppServices';
import './index.css';

export function renderWebApp(services: AppServices): void {
  createRoot(document.getElementById('root')!).render(
    <App services={services} />,
  );
}
