import { tourAccountScreens, tourSessionStates } from './accountTours';
import { tourCameraStates, tourFormStates } from './captureTours';
import { tourDeviceFaults } from './deviceFaultTour';
import { tourListStates, tourLoadStates } from './listTours';
import { tourLongContent, tourLongLists } from './longContentTours';
import { tourEditConflict, tourQueueStates } from './queueTours';
import { tourWorkday } from './workdayTour';

/** Together these reach every screen. */
export const SCREEN_TOURS = {
  workday: tourWorkday,
  account: tourAccountScreens,
};

/** The remaining states of those screens. */
export const STATE_TOURS = {
  session: tourSessionStates,
  lists: tourListStates,
  loads: tourLoadStates,
  camera: tourCameraStates,
  form: tourFormStates,
  queue: tourQueueStates,
  conflict: tourEditConflict,
  'long-content': tourLongContent,
  'long-lists': tourLongLists,
  faults: tourDeviceFaults,
};
