import type { MusicServices } from '../../services/MusicServices';
import { audioAnalyzer } from './audioAnalyzer';
import { musicFiles } from './musicFiles';
import { musicStorage } from './musicStorage';

export const musicServices: MusicServices = {
  audioAnalyzer,
  musicFiles,
  musicStorage,
};
