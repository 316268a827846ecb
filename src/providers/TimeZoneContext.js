import {createContext} from 'react';

/** The organization's IANA time zone, in which every time is shown and entered. */
export const TimeZoneContext = createContext('UTC');
