export type { MapPin, VenueMapProps } from './mapProps';
export { VenueMap } from './VenueMap';
