import { createWebServices } from '../../web/createWebServices';
import { createLocalStore } from '../../web/localStore';
import { renderWebApp } from '../../web/renderWebApp';
import { createDevServices } from '../createDevServices';
import { addFakeSensors } from '../golf/addFakeSensors';

const services = await createDevServices(
  createWebServices(),
  window.location.origin,
  createLocalStore,
);

renderWebApp(addFakeSensors(services));
