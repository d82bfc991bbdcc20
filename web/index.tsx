import { createWebServices } from './createWebServices';
import { renderWebApp } from './renderWebApp';

renderWebApp(createWebServices());
