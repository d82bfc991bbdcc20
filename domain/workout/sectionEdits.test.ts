import { createRunSection, RUNNER } from '../../test/factories/workout';
import { convertLength, setEffort } from './sectionEdits';
import { parsePaceSPerKm, parseSectionDistanceM } from './sectionInput';

describe('setEffort', () => {
  it('changes a default name and pace', () => {
    expect(setEffort(createRunSection(), 'easy', 'run', RUNNER)).toMatchObject({
      name: 'Easy',
      paceSPerKm: 360,
    });
  });

  it('keeps a name and a pace that the user set', () => {
    const fields = { name: 'Hill', paceSPerKm: 333 };

    expect(
      setEffort(createRunSection(fields), 'easy', 'run', RUNNER),
    ).toMatchObject(fields);
  });
});

it('converts a time to the distance at its pace', () => {
  expect(
    convertLength(createRunSection({ paceSPerKm: 250 }), 'distance'),
  ).toEqual({ type: 'distance', distanceM: 1200 });
});

it('parses a pace per mile', () => {
  expect(parsePaceSPerKm('8:03', 'imperial')).toBeCloseTo(300, 0);
});

it('rejects metres typed as kilometres', () => {
  expect(parseSectionDistanceM('400', 'metric')).toBeNull();
});
