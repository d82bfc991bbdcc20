import { parseSportName } from './sport';

describe('parseSportName', () => {
  it.each([
    ['trail_running', 'run'],
    ['fitness_equipment treadmill', 'run'],
    ['9', 'run'],
    ['road_biking', 'ride'],
    ['VirtualRide', 'ride'],
    ['1', 'ride'],
    ['motorcycling', 'other'],
    ['bike_to_run_transition', 'other'],
    ['Hiking', 'other'],
    ['Brunswick', 'unknown'],
  ])('reads %s as %s', (name, expected) => {
    expect(parseSportName(name)).toBe(expected);
  });
});
