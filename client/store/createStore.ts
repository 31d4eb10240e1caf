import { configureStore, type Store } from '@reduxjs/toolkit';
import { reads, type ReadContext } from './reads';
import { revision } from './revision';

/** One store for each account that signs in, so that nothing of one person reaches the next. */
export const createStore = (context: ReadContext): Store =>
  configureStore({
    reducer: { [reads.reducerPath]: reads.reducer, [revision.name]: revision.reducer },
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument: context },
        // Both walk the whole state on every action, and a month of shifts is large.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(reads.middleware),
    // By default subscribers are notified on the next animation frame, which delays each response.
    enhancers: (getDefaultEnhancers) => getDefaultEnhancers({ autoBatch: { type: 'tick' } }),
  });
