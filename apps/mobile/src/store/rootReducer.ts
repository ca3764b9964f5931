import { combineSlices } from '@reduxjs/toolkit';

import { authenticationSlice } from './authenticationSlice';
import { localApi, serverApi } from './baseApi';
import { connectivitySlice } from './connectivitySlice';
import { toastSlice } from './toastSlice';

export const rootReducer = combineSlices(
  authenticationSlice,
  connectivitySlice,
  toastSlice,
  localApi,
  serverApi,
);
