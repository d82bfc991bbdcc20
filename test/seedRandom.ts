import { createRandom } from '../domain/math/createRandom';

// Each press of Generate draws a seed. With this, a test file gets the same playlists on every run.
Math.random = createRandom(1);
