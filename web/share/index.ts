import { createWebServices } from '../createWebServices';
import { renderLinkPage } from './renderLinkPage';

renderLinkPage(createWebServices());
