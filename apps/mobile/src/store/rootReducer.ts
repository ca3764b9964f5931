import { combineSlices } from '@reduxjs/toolkit';

import { authenticationSlice } from './authenticationSlice';
import { localApi, serverApi } from './baseApi';
import { connectivitySlice } from './connectivitySlice';
import { replyStreamsSlice } from './replyStreamsSlice';
import { toastSlice } from './toastSlice';

export const rootReducer = combineSlices(
  authenticationSlice,
  connectivitySlice,
  replyStreamsSlice,
  toastSlice,
  localApi,
  serverApi,
);
