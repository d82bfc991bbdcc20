import { waitForModule } from '../../stores/waitForModule';

export interface LicenseNotice {
  id: string;
  name: string;
  license: string;
  paragraphs: string[];
}

/** `npm run licenses` generates licenses.json. The dynamic import keeps it out of start-up. */
export async function loadLicenseNotices(): Promise<LicenseNotice[]> {
  const { default: table } = await waitForModule(import('./licenses.json'));
  return table.components.map(
    ({ name, license, paragraphIndices }, componentIndex) => ({
      id: String(componentIndex),
      name,
      license,
      paragraphs: paragraphIndices.map(index => table.paragraphs[index]),
    }),
  );
}
