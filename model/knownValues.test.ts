import { z } from 'zod';
import { FALLBACKS, parseKnownValues } from './knownValues';

const colorSchema = z.enum(['red', 'green']);

it.each([
  ['its default', colorSchema.default('green'), 'green'],
  ['null', colorSchema.nullable(), null],
  [
    'its fallback',
    z.enum(['red']).register(FALLBACKS, { fallback: 'red' }),
    'red',
  ],
])(
  'replaces only the unknown value with %s',
  (_description, color, expectedColor) => {
    const schema = z.object({ name: z.string(), color });

    expect(parseKnownValues(schema, { name: 'A', color: 'teal' }).data).toEqual(
      {
        name: 'A',
        color: expectedColor,
      },
    );
  },
);

it('takes only the unknown value from defaults', () => {
  const schema = z.object({ name: z.string(), color: colorSchema });

  expect(
    parseKnownValues(
      schema,
      { name: 'A', color: 'teal' },
      { name: '', color: 'red' },
    ).data,
  ).toEqual({ name: 'A', color: 'red' });
});

it('omits an element whose required field is unknown', () => {
  const schema = z
    .array(z.object({ color: colorSchema }))
    .nullable()
    .default(null);

  expect(
    parseKnownValues(schema, [{ color: 'teal' }, { color: 'red' }]).data,
  ).toEqual([{ color: 'red' }]);
});

it('omits the unknown entries of a record', () => {
  const schema = z.record(z.string().max(1), colorSchema);

  expect(
    parseKnownValues(schema, { a: 'teal', b: 'red', long: 'red' }).data,
  ).toEqual({ b: 'red' });
});

it('reads the matching option of a union', () => {
  const schema = z.union([
    z.object({ token: z.string() }),
    z.object({ name: z.string(), color: colorSchema.nullable() }),
  ]);

  expect(parseKnownValues(schema, { name: 'A', color: 'teal' }).data).toEqual({
    name: 'A',
    color: null,
  });
});

it('accepts a compiled schema', () => {
  const schema = z.compile(z.object({ color: colorSchema.nullable() }));

  expect(parseKnownValues(schema, { color: 'teal' }).data).toEqual({
    color: null,
  });
});

it('names the required field that it cannot replace', () => {
  const { error } = parseKnownValues(z.object({ color: colorSchema }), {
    color: 'teal',
  });

  expect(error?.issues).toMatchObject([{ path: ['color'] }]);
});
