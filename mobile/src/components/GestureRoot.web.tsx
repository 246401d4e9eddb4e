import { Fragment } from 'react';

// Browsers handle their own navigation gestures, so the library stays out of the web bundle.
export const GestureRoot = Fragment;
