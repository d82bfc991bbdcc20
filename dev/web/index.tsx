import { createWebServices } from '../../web/createWebServices';
import { createLocalStore } from '../../web/localStore';
import { renderWebApp } from '../../web/renderWebApp';
import { renderLinkPage } from '../../web/share/renderLinkPage';
import { addFakeSensors } from '../addFakeSensors';
import { createDevServices } from '../createDevServices';

const services = await createDevServices(
  createWebServices(),
  window.location.origin,
  createLocalStore,
);

// Vite serves this one page for every path. In a release, the server sends share.html for a share link.
if (window.location.pathname.startsWith('/s/')) {
  renderLinkPage(services);
} else {
  renderWebApp(addFakeSensors(services));
}
