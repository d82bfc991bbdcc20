// Lets a worker load TypeScript when the server runs from source. `--import tsx` registers the
// loader only on the main thread. The build does not use this file.
import { register } from 'tsx/esm/api';

register();
