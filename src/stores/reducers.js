import {combineReducers} from '@reduxjs/toolkit';
import account from './slices/account';
import device from './slices/device';
import mixHistory from './slices/mixHistory';
import projects from './slices/projects';
import recording from './slices/recording';
import settings from './slices/settings';
import tracks from './slices/tracks';

export default combineReducers({
  account,
  device,
  mixHistory,
  projects,
  recording,
  settings,
  tracks,
});
