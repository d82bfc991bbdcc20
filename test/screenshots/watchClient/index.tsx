import { addFakeSensors } from '../../../dev/addFakeSensors';
import { createWebServices } from '../../../web/createWebServices';
import { renderWebApp } from '../../../web/renderWebApp';

const services = addFakeSensors(createWebServices());

// The scene controls FakeWatchLink through `window.services.watchLink`.
Object.assign(window, { services });
renderWebApp(services);
