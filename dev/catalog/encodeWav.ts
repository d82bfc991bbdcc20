export { encodeWav } from '../../domain/encodeWav';
