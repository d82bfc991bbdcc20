/** Generates the data of the Licences screen. */
import { writeFileSync } from 'node:fs';
import { collectLicenses } from './collectLicenses';

writeFileSync(
  'screens/Licenses/licenses.json',
  `${JSON.stringify(collectLicenses())}\n`,
);
