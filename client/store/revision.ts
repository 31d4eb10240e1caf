import { createSlice } from '@reduxjs/toolkit';

/** Counts the times that server data may have changed. Reads in view reload when it moves. */
export const revision = createSlice({
  name: 'revision',
  initialState: 0,
  reducers: { dataChanged: (count) => count + 1 },
});

export const { dataChanged } = revision.actions;
