import {combineReducers} from '@reduxjs/toolkit';
import account from './slices/account';
import device from './slices/device';
import projects from './slices/projects';
import settings from './slices/settings';
import tracks from './slices/tracks';

export default combineReducers({account, device, projects, settings, tracks});
