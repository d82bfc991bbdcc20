import { createWebServices } from '../../web/createWebServices';
import { createLocalStore } from '../../web/localStore';
import { renderWebApp } from '../../web/renderWebApp';
import { createDevServices } from '../createDevServices';
import { addFakeSensors } from '../golf/addFakeSensors';

renderWebApp(
  await createDevServices(
    addFakeSensors(createWebServices()),
    window.location.origin,
    createLocalStore,
  ),
);
