import { createRandom } from '../domain/math/createRandom';

const nativeRandom = Math.random;

// Each press of Generate draws a seed. With this, a test file gets the same playlists on every run.
// Modules load unseeded: @fastify/multipart draws its temporary file names then, which must differ between workers.
beforeAll(() => {
  Math.random = createRandom(1);
});

afterAll(() => {
  Math.random = nativeRandom;
});
