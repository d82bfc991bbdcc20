import { createWebServices } from '../../web/createWebServices';
import { createLocalStore } from '../../web/localStore';
import { renderWebApp } from '../../web/renderWebApp';
import { createDevServices } from '../createDevServices';

renderWebApp(
  await createDevServices(
    createWebServices(),
    window.location.origin,
    createLocalStore,
  ),
);
